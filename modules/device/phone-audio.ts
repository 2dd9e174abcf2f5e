import {
    AudioModule,
    createAudioPlayer,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    setIsAudioActiveAsync,
    type AudioMode,
    type AudioStreamBuffer,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { createId } from '~/utils/create-id';
import { createTaskQueue } from '~/utils/task-queue';
import { RECORDING_SAMPLE_RATE, type AudioDevice, type Waveform } from './audio';

/**
 * An AudioStream leaves the iOS session in the `record` category and the `measurement` mode. expo-audio resets the mode only for
 * `doNotMix`; with another interruption mode, playback after a recording would be very quiet.
 */
const PLAYBACK_MODE: Partial<AudioMode> = {
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
};

/**
 * A player reports its status twice a second while it plays. One that the system has paused, because the headphones were disconnected or
 * another app took the audio focus, never reports an end.
 */
export const PLAYBACK_IDLE_TIMEOUT_MS = 5000;

async function requestMicrophonePermission(): Promise<boolean> {
    // On Android a request pauses the activity even when the permission is already granted.
    return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
}

/** Returns the first channel. There are several only when iOS cannot convert the hardware format, which is planar float32. */
function convertToWaveform({ data, sampleRate, channels }: AudioStreamBuffer): Waveform {
    const samples = new Float32Array(data);
    return { samples: samples.slice(0, samples.length / channels), sampleRate };
}

async function openMicrophone(onChunk: (chunk: Waveform) => void, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
        return;
    }
    // eslint-disable-next-line import/namespace -- The linter resolves AudioModule to its web file, which has no AudioStream.
    const stream = new AudioModule.AudioStream({ sampleRate: RECORDING_SAMPLE_RATE, channels: 1, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', buffer => onChunk(convertToWaveform(buffer)));
    const closeMicrophone = (): void => {
        subscription.remove();
        stream.stop();
        stream.release();
    };
    try {
        await stream.start();
    } catch (error) {
        closeMicrophone();
        throw error;
    }
    // stop() does nothing before start() has resolved, so an earlier abort takes effect here.
    if (signal.aborted) {
        closeMicrophone();
    } else {
        signal.addEventListener('abort', closeMicrophone);
    }
}

async function playFile(uri: string, signal: AbortSignal): Promise<void> {
    // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, which ends a recording started meanwhile.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    try {
        await new Promise<void>((resolve, reject) => {
            function restartIdleTimer(): void {
                clearTimeout(idleTimer);
                idleTimer = setTimeout(
                    () => reject(new Error(`Playback made no progress for ${PLAYBACK_IDLE_TIMEOUT_MS} ms`)),
                    PLAYBACK_IDLE_TIMEOUT_MS,
                );
            }

            signal.addEventListener('abort', () => resolve());
            player.addListener('playbackStatusUpdate', status => {
                if (status.error) {
                    reject(new Error(`Playback failed: ${status.error}`));
                } else if (status.didJustFinish) {
                    resolve();
                } else if (status.playing) {
                    restartIdleTimer();
                }
            });
            restartIdleTimer();
            player.play();
        });
    } finally {
        clearTimeout(idleTimer);
        player.pause();
        // remove() only unregisters the player from the module; release() frees it.
        player.remove();
        player.release();
    }
}

export function createPhoneAudio(): AudioDevice {
    // Recording and playback share one audio session on iOS, so its changes run one at a time.
    const queueSessionChange = createTaskQueue();
    let recordingSignal: AbortSignal | undefined;

    return {
        requestMicrophonePermission,

        startRecording(onChunk, signal) {
            recordingSignal = signal;
            return queueSessionChange(() => openMicrophone(onChunk, signal));
        },

        async playWav(wav, signal) {
            await queueSessionChange(async () => {
                if (!signal.aborted) {
                    await setAudioModeAsync(PLAYBACK_MODE);
                    await setIsAudioActiveAsync(true);
                }
            });
            if (signal.aborted) {
                return;
            }
            // AVPlayer determines the format from the file extension.
            const file = new File(Paths.cache, `speech-${createId()}.wav`);
            file.write(wav);
            try {
                await playFile(file.uri, signal);
            } finally {
                file.delete();
            }
        },

        releaseAudioFocus() {
            return queueSessionChange(async () => {
                const isRecording = recordingSignal !== undefined && !recordingSignal.aborted;
                if (!isRecording) {
                    await setIsAudioActiveAsync(false);
                }
            });
        },
    };
}
