import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '~/modules/language';
import { buildDirectoryOnce } from '~/server/resources/build-directory';
import type { Resource } from '~/server/resources/fetch-resource';
import { SPEECH_RESOURCES, type SpeechResources } from '~/server/speech/models/speech-resources';
import { createTestContext } from './test-context';
import { EVALUATION_DIRECTORY, RESOURCE_MIRROR } from './test-paths';

const MODEL_DIRECTORY = path.join(EVALUATION_DIRECTORY, 'speech-models');

/** What the Whisper stub returns for any segment. */
export const STUB_TRANSCRIPTS = { en: 'Good morning.', nl: 'Hallo België.' };

type Files = Record<string, Buffer | string>;

function readModelFile(relativePath: string) {
    return readFileSync(path.join(MODEL_DIRECTORY, relativePath));
}

/** There is no Dutch test voice, so for Dutch the English voice reads Dutch phonemes. */
function getVoiceFiles(name: string, language: Language): Files {
    const config = JSON.parse(readModelFile('test_voice.onnx.json').toString());
    return {
        [`${name}.onnx`]: readModelFile('test_voice.onnx'),
        [`${name}.onnx.json`]: JSON.stringify(language === 'nl' ? { ...config, espeak: { voice: 'nl' } } : config),
    };
}

function getWhisperFiles(prefix: string, modelExtension: string): Files {
    return {
        [`${prefix}-encoder${modelExtension}`]: readModelFile('whisper-stub/encoder.onnx'),
        [`${prefix}-decoder${modelExtension}`]: readModelFile('whisper-stub/decoder.onnx'),
        [`${prefix}-tokens.txt`]: readModelFile('whisper-stub/tokens.txt'),
    };
}

function writeFiles(directory: string, files: Files) {
    for (const [relativePath, content] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
        writeFileSync(path.join(directory, relativePath), content);
    }
}

/** Writes a tar archive with the compression that the extension of `archivePath` names. */
export function writeArchive(archivePath: string, files: Files) {
    const contentDirectory = `${archivePath}.content`;
    writeFiles(contentDirectory, files);
    execFileSync('tar', ['--create', '--auto-compress', '--file', archivePath, ...Object.keys(files)], { cwd: contentDirectory });
    rmSync(contentDirectory, { recursive: true });
}

/** Writes the test models in the layout of SPEECH_MODEL_DIRECTORY. */
export function writeOperatorModels(directory: string) {
    writeFiles(directory, {
        'silero_vad.onnx': readModelFile('silero_vad.onnx'),
        ...getWhisperFiles('whisper', '.onnx'),
        ...getVoiceFiles('voice-en', 'en'),
        ...getVoiceFiles('voice-nl', 'nl'),
    });
}

function writeMirror(directory: string) {
    const { vad, whisper, voices } = SPEECH_RESOURCES;
    writeFiles(directory, { [vad.file]: readModelFile('silero_vad.onnx') });
    for (const [size, { file }] of Object.entries(whisper)) {
        const prefix = `sherpa-onnx-whisper-${size}/${size}`;
        writeArchive(path.join(directory, file), { ...getWhisperFiles(prefix, '.onnx'), ...getWhisperFiles(prefix, '.int8.onnx') });
    }
    for (const language of ['en', 'nl'] as const) {
        writeArchive(path.join(directory, voices[language].file), getVoiceFiles(voices[language].name, language));
    }
    const otherFiles = existsSync(RESOURCE_MIRROR) ? readdirSync(RESOURCE_MIRROR) : [];
    for (const file of otherFiles.filter(otherFile => !existsSync(path.join(directory, otherFile)))) {
        symlinkSync(path.join(RESOURCE_MIRROR, file), path.join(directory, file));
    }
}

/** Returns `resource` with the hash of its file in `mirrorDirectory`. */
export function pinToMirror<T extends Resource>(resource: T, mirrorDirectory: string): T {
    const content = readFileSync(path.join(mirrorDirectory, resource.file));
    return { ...resource, sha256: createHash('sha256').update(content).digest('hex') };
}

/**
 * Returns a RESOURCE_MIRROR with archives laid out like the published ones, and the resource list that pins them. They hold the real
 * Silero VAD, a real English voice and the Whisper stub. The mirror also links to the files of the shared mirror.
 */
export async function assembleSpeechMirror(): Promise<{ mirrorDirectory: string; resources: SpeechResources }> {
    const { context } = await createTestContext();
    const mirrorDirectory = await buildDirectoryOnce(
        {
            name: 'speech-mirror',
            cacheKey: [SPEECH_RESOURCES, MODEL_DIRECTORY, RESOURCE_MIRROR],
            writeFiles: async directory => writeMirror(directory),
        },
        context,
    );
    const { vad, whisper, voices } = SPEECH_RESOURCES;
    const resources = {
        vad: pinToMirror(vad, mirrorDirectory),
        whisper: { small: pinToMirror(whisper.small, mirrorDirectory), turbo: pinToMirror(whisper.turbo, mirrorDirectory) },
        voices: { en: pinToMirror(voices.en, mirrorDirectory), nl: pinToMirror(voices.nl, mirrorDirectory) },
    };
    return { mirrorDirectory, resources };
}
