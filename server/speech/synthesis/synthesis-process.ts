import path from 'node:path';
import { phonemizeToString } from 'piper-phonemize-node';
import { GenerationConfig, OfflineTts } from 'sherpa-onnx-node';
import type { SynthesizeRequest } from '~/modules/api/schemas/speech';
import { encodeWav } from '~/modules/speech/encode-wav';
import { concatenateSamples } from '~/modules/speech/samples';
import { splitIntoPhrases } from '~/modules/speech/split-into-phrases';
import { readVoiceConfig, VOICE_FILE_NAMES, type VoiceConfig } from '../models/piper-voice';
import type { VoiceDirectories } from '../models/voice-models';
import { checkCancellation, INFERENCE_THREAD_COUNT, serveRequests, type RequestHandler } from '../process/serve-requests';
import { normalizeForSpeech } from './normalize-for-speech';

/** The time and memory of one inference grow with the square of its length. */
const MAX_PHONEME_COUNT = 300;
const PAUSE_SECONDS = 0.2;
/** Piper's default speaker. The English voice has 904. */
const SPEAKER_ID = 0;

interface Voice {
    config: VoiceConfig;
    model: OfflineTts;
}

function loadVoice(directory: string): Voice {
    const config = readVoiceConfig(path.join(directory, VOICE_FILE_NAMES.config));
    const vits = {
        model: path.join(directory, VOICE_FILE_NAMES.model),
        tokens: path.join(directory, VOICE_FILE_NAMES.tokens),
        noiseScale: config.inference.noise_scale,
        noiseScaleW: config.inference.noise_w,
    };
    return { config, model: new OfflineTts({ model: { vits, numThreads: INFERENCE_THREAD_COUNT } }) };
}

function synthesizePhrase({ config, model }: Voice, phonemes: string, rate: number): Float32Array {
    const generationConfig = new GenerationConfig({
        phonemeCodepoints: [Array.from(phonemes, phoneme => phoneme.charCodeAt(0))],
        sid: SPEAKER_ID,
        speed: rate / config.inference.length_scale,
        // The default shortens the pauses at commas.
        silenceScale: 1,
    });
    return model.generate({ text: '', generationConfig }).samples;
}

function loadSynthesizer(directories: VoiceDirectories): RequestHandler<SynthesizeRequest, Uint8Array> {
    const voices = { en: loadVoice(directories.en), nl: loadVoice(directories.nl) };

    return async ({ text, lang, rate }, signal) => {
        const voice = voices[lang];
        const { sampleRate } = voice.model;
        const pause = new Float32Array(Math.round((PAUSE_SECONDS / rate) * sampleRate));
        const sentences = phonemizeToString(normalizeForSpeech(text, lang), voice.config.espeak.voice) ?? [];
        const parts: Float32Array[] = [];
        for (const phonemes of sentences.flatMap(sentence => splitIntoPhrases(sentence, MAX_PHONEME_COUNT))) {
            await checkCancellation(signal);
            parts.push(synthesizePhrase(voice, phonemes, rate), pause);
        }
        // Players reject a file without samples, so a text without words gives a pause.
        return encodeWav({ samples: parts.length > 0 ? concatenateSamples(parts) : pause, sampleRate });
    };
}

serveRequests(loadSynthesizer);
