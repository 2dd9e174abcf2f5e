import path from 'node:path';
import type { SynthesizeRequest } from '~/modules/api/schemas/speech';
import type { Language } from '~/modules/language';
import type { ServerContext } from '../server-context';
import { prepareRecognitionModels } from './models/recognition-models';
import { SPEECH_RESOURCES, type SpeechResources } from './models/speech-resources';
import { prepareVoiceModels } from './models/voice-models';
import { ProcessSupervisor } from './process/process-supervisor';
import type { WavFile } from './recognition/parse-wav';

export interface TranscribeRequest {
    wav: WavFile;
    lang: Language;
}

// Each service has a process of its own, so that a reply is spoken without waiting for another user's transcription.
export type TranscriptionService = ProcessSupervisor<TranscribeRequest, string>;
export type SynthesisService = ProcessSupervisor<SynthesizeRequest, Uint8Array>;

export async function prepareTranscription(
    context: ServerContext,
    resources: SpeechResources = SPEECH_RESOURCES,
): Promise<TranscriptionService> {
    const models = await prepareRecognitionModels(context, resources);
    const scriptPath = path.join(__dirname, 'recognition', 'transcription-process.ts');
    return ProcessSupervisor.start({ name: 'transcription', scriptPath, models }, context);
}

export async function prepareSynthesis(context: ServerContext, resources: SpeechResources = SPEECH_RESOURCES): Promise<SynthesisService> {
    const models = await prepareVoiceModels(context, resources);
    const scriptPath = path.join(__dirname, 'synthesis', 'synthesis-process.ts');
    return ProcessSupervisor.start({ name: 'synthesis', scriptPath, models }, context);
}
