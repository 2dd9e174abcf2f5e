import type { Language } from '~/modules/language';
import type { Config } from '~/server/config';
import type { Resource } from '~/server/resources/fetch-resource';

/** A Piper voice: an archive whose root holds `<name>.onnx` and `<name>.onnx.json`. */
export interface VoiceResource extends Resource {
    name: string;
}

export interface SpeechResources {
    vad: Resource;
    whisper: Record<Config['WHISPER_MODEL'], Resource>;
    voices: Record<Language, VoiceResource>;
}

const SHERPA_RELEASE_URL = 'https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models';
const PIPER_RELEASE_URL = 'https://github.com/rhasspy/piper/releases/download/v0.0.2';

function pinResource(releaseUrl: string, file: string, sha256: string): Resource {
    return { file, url: `${releaseUrl}/${file}`, sha256 };
}

function pinVoice(name: string, sha256: string): VoiceResource {
    return { name, ...pinResource(PIPER_RELEASE_URL, `voice-${name}.tar.gz`, sha256) };
}

export const SPEECH_RESOURCES: SpeechResources = {
    vad: pinResource(SHERPA_RELEASE_URL, 'silero_vad.onnx', '9e2449e1087496d8d4caba907f23e0bd3f78d91fa552479bb9c23ac09cbb1fd6'),
    whisper: {
        small: pinResource(
            SHERPA_RELEASE_URL,
            'sherpa-onnx-whisper-small.tar.bz2',
            '486a46afbb7ba798507190ffe02fea2dd726049af212e774537efac6afb210a6',
        ),
        turbo: pinResource(
            SHERPA_RELEASE_URL,
            'sherpa-onnx-whisper-turbo.tar.bz2',
            'b11acbbcd660b44a8e0df33724feb5aaa709cf65668f2823d59f656312544f22',
        ),
    },
    voices: {
        en: pinVoice('en-us-libritts-high', '328e3e9cb573a43a6c5e1aeca386e971232bdb1418a74d4674cf726c973a0ea8'),
        nl: pinVoice('nl-rdh-medium', '16f74a195ecf13df1303fd85327532196cc1ecef2e72505200578fd410d0affb'),
    },
};
