import { createReadStream, readFileSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { onnx } from 'onnx-proto';
import { z } from 'zod';

/** Changes whenever `convertVoice` writes something different. */
export const VOICE_FORMAT_VERSION = 1;
export const VOICE_FILE_NAMES = { model: 'model.onnx', tokens: 'tokens.txt', config: 'config.json' };

const voiceConfigSchema = z.object({
    audio: z.object({ sample_rate: z.number() }),
    espeak: z.object({ voice: z.string() }),
    inference: z.object({ noise_scale: z.number(), noise_w: z.number(), length_scale: z.number() }),
    num_speakers: z.number(),
    phoneme_id_map: z.record(z.string(), z.array(z.number()).min(1)),
});
export type VoiceConfig = z.infer<typeof voiceConfigSchema>;

export function readVoiceConfig(configPath: string): VoiceConfig {
    const parsed = voiceConfigSchema.safeParse(JSON.parse(readFileSync(configPath, 'utf8')));
    if (!parsed.success) {
        throw new Error(`${path.basename(configPath)} is not a Piper voice configuration:\n${z.prettifyError(parsed.error)}`);
    }
    return parsed.data;
}

/** Returns an ONNX model with only metadata. Concatenated protobuf messages merge, so appending it adds the metadata to a model file. */
function encodeMetadata(config: VoiceConfig): Uint8Array {
    const metadata = {
        comment: 'piper',
        language: config.espeak.voice,
        voice: config.espeak.voice,
        n_speakers: config.num_speakers,
        sample_rate: config.audio.sample_rate,
    };
    const metadataProps = Object.entries(metadata).map(([key, value]) => ({ key, value: String(value) }));
    return onnx.ModelProto.encode({ metadataProps }).finish();
}

/** Writes the Piper voice at `modelPath` and `${modelPath}.json` to `outputDirectory`, in the form that sherpa-onnx loads. */
export async function convertVoice(modelPath: string, outputDirectory: string): Promise<void> {
    const config = readVoiceConfig(`${modelPath}.json`);
    const tokenLines = Object.entries(config.phoneme_id_map).map(([phoneme, [id]]) => `${phoneme} ${id}\n`);
    const outputModelPath = path.join(outputDirectory, VOICE_FILE_NAMES.model);
    // copyFile would keep the mode of a read-only source.
    await writeFile(outputModelPath, createReadStream(modelPath));
    await appendFile(outputModelPath, encodeMetadata(config));
    await writeFile(path.join(outputDirectory, VOICE_FILE_NAMES.tokens), tokenLines.join(''));
    await writeFile(path.join(outputDirectory, VOICE_FILE_NAMES.config), JSON.stringify(config));
}
