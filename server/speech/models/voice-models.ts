import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '~/modules/language';
import { buildDirectoryOnce } from '~/server/resources/build-directory';
import type { ServerContext } from '~/server/server-context';
import { assertFilesExist, extractResource } from './extract-resource';
import { convertVoice, VOICE_FORMAT_VERSION } from './piper-voice';
import type { SpeechResources, VoiceResource } from './speech-resources';

/** The output directory of `convertVoice` for each language. */
export type VoiceDirectories = Record<Language, string>;

function getPiperFileNames(voiceName: string): [model: string, config: string] {
    return [`${voiceName}.onnx`, `${voiceName}.onnx.json`];
}

async function prepareOperatorVoice(directory: string, language: Language, context: ServerContext): Promise<string> {
    const fileNames = getPiperFileNames(`voice-${language}`);
    assertFilesExist(directory, fileNames, 'SPEECH_MODEL_DIRECTORY');
    const filePaths = fileNames.map(fileName => path.resolve(directory, fileName));
    const fileStats = await Promise.all(filePaths.map(filePath => stat(filePath)));
    return buildDirectoryOnce(
        {
            name: `voice-${language}`,
            cacheKey: [VOICE_FORMAT_VERSION, filePaths, fileStats.map(({ size, mtimeMs }) => [size, mtimeMs])],
            writeFiles: outputDirectory => convertVoice(filePaths[0], outputDirectory),
        },
        context,
    );
}

function downloadVoice(voice: VoiceResource, context: ServerContext): Promise<string> {
    const fileNames = getPiperFileNames(voice.name);
    return buildDirectoryOnce(
        {
            name: `voice-${voice.name}`,
            cacheKey: [VOICE_FORMAT_VERSION, voice.sha256],
            async writeFiles(outputDirectory) {
                await extractResource(voice, fileNames, outputDirectory, context);
                await convertVoice(path.join(outputDirectory, fileNames[0]), outputDirectory);
                await Promise.all(fileNames.map(fileName => rm(path.join(outputDirectory, fileName))));
            },
        },
        context,
    );
}

export async function prepareVoiceModels(context: ServerContext, resources: SpeechResources): Promise<VoiceDirectories> {
    const operatorDirectory = context.config.SPEECH_MODEL_DIRECTORY;
    const prepareVoice = (language: Language): Promise<string> =>
        operatorDirectory ? prepareOperatorVoice(operatorDirectory, language, context) : downloadVoice(resources.voices[language], context);
    const [en, nl] = await Promise.all([prepareVoice('en'), prepareVoice('nl')]);
    return { en, nl };
}
