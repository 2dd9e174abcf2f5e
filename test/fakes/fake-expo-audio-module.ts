// A stand-in for expo-audio's native module, with the session behavior of its iOS source.
import { EventEmitter } from 'node:events';

const INITIAL_STATE = {
    session: { category: 'soloAmbient', mode: 'default', isActive: false },
    isPermissionGranted: true,
    permissionRequestCount: 0,
    startError: undefined as Error | undefined,
    streams: [] as AudioStream[],
    players: [] as AudioPlayer[],
};

export const nativeAudio = structuredClone(INITIAL_STATE);

export function resetNativeAudio() {
    Object.assign(nativeAudio, structuredClone(INITIAL_STATE));
}

class SharedObject {
    isReleased = false;
    readonly events = new EventEmitter();

    addListener(eventName: string, listener: (payload: unknown) => void) {
        this.events.on(eventName, listener);
        return { remove: () => this.events.off(eventName, listener) };
    }

    release() {
        this.isReleased = true;
    }
}

class AudioStream extends SharedObject {
    isStreaming = false;

    constructor(readonly options: object) {
        super();
        nativeAudio.streams.push(this);
    }

    async start() {
        await new Promise(resolve => setTimeout(resolve, 50));
        if (nativeAudio.startError) {
            throw nativeAudio.startError;
        }
        nativeAudio.session = { category: 'record', mode: 'measurement', isActive: true };
        this.isStreaming = true;
    }

    stop() {
        if (this.isStreaming) {
            this.isStreaming = false;
            nativeAudio.session.isActive = false;
        }
    }
}

class AudioPlayer extends SharedObject {
    isPlaying = false;

    constructor(
        readonly source: { uri: string },
        _updateInterval: number,
        private readonly keepAudioSessionActive: boolean,
    ) {
        super();
        nativeAudio.players.push(this);
    }

    play() {
        nativeAudio.session.isActive = true;
        this.isPlaying = true;
    }

    pause() {
        this.isPlaying = false;
        if (!this.keepAudioSessionActive) {
            setTimeout(() => (nativeAudio.session.isActive = false), 100);
        }
    }

    remove() {}
}

export default {
    AudioStream,
    AudioPlayer,
    AudioRecorder: SharedObject,

    getRecordingPermissionsAsync: async () => ({ granted: nativeAudio.isPermissionGranted }),

    async requestRecordingPermissionsAsync() {
        nativeAudio.permissionRequestCount++;
        return { granted: nativeAudio.isPermissionGranted };
    },

    async setAudioModeAsync(mode: { playsInSilentMode?: boolean; allowsRecording?: boolean; interruptionMode?: string }) {
        const audibleCategory = mode.allowsRecording ? 'playAndRecord' : 'playback';
        nativeAudio.session.category = mode.playsInSilentMode ? audibleCategory : 'ambient';
        if (!mode.playsInSilentMode || mode.interruptionMode === 'doNotMix') {
            nativeAudio.session.mode = 'default';
        }
    },

    async setIsAudioActiveAsync(isActive: boolean) {
        nativeAudio.session.isActive = isActive;
    },
};
