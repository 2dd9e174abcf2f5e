import { LinearResampler, OfflineRecognizer } from 'sherpa-onnx-node';
import type { Waveform } from '~/modules/device/audio';
import type { Language } from '~/modules/language';
import type { RecognitionModelPaths } from '../models/recognition-models';
import { checkCancellation, INFERENCE_THREAD_COUNT, serveRequests, type RequestHandler } from '../process/serve-requests';
import type { TranscribeRequest } from '../speech-services';
import { joinTranscripts } from './join-transcripts';
import { normalizeVolume } from './normalize-volume';
import { decodeWav } from './parse-wav';
import { MODEL_SAMPLE_RATE, planSegments } from './plan-segments';
import { loadSpeechDetector } from './speech-detector';

/** The default cuts off fast Dutch. */
const MAX_TOKENS_PER_SECOND = 12;

function resampleForModels({ samples, sampleRate }: Waveform): Float32Array {
    return sampleRate === MODEL_SAMPLE_RATE ? samples : new LinearResampler(sampleRate, MODEL_SAMPLE_RATE).flush(samples);
}

/** Fewer than 80 `samples` crash the process; a segment has at least the 100 ms that the speech detector requires. */
function transcribeSegment(recognizer: OfflineRecognizer, samples: Float32Array, language: Language): string {
    const stream = recognizer.createStream();
    stream.setOption('language', language);
    stream.setOption('max_tokens_per_second', String(MAX_TOKENS_PER_SECOND));
    stream.acceptWaveform({ samples, sampleRate: MODEL_SAMPLE_RATE });
    recognizer.decode(stream);
    return recognizer.getResult(stream).text;
}

function loadTranscriber({ vad, encoder, decoder, tokens }: RecognitionModelPaths): RequestHandler<TranscribeRequest, string> {
    const detectSpeech = loadSpeechDetector(vad);
    const recognizer = new OfflineRecognizer({
        modelConfig: { whisper: { encoder, decoder, language: 'en', task: 'transcribe' }, tokens, numThreads: INFERENCE_THREAD_COUNT },
    });

    return async ({ wav, lang }, signal) => {
        const samples = normalizeVolume(resampleForModels(decodeWav(wav)));
        const transcripts: string[] = [];
        for (const { start, end } of planSegments(detectSpeech(samples), samples)) {
            await checkCancellation(signal);
            transcripts.push(transcribeSegment(recognizer, samples.subarray(start, end), lang));
        }
        return joinTranscripts(transcripts);
    };
}

serveRequests(loadTranscriber);
