import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { createPhoneAudio, PLAYBACK_IDLE_TIMEOUT_MS } from '~/modules/device/phone-audio';
import { nativeAudio, resetNativeAudio } from '~/test/fakes/fake-expo-audio-module';

jest.mock('expo-audio/build/AudioModule', () => jest.requireActual('~/test/fakes/fake-expo-audio-module'));
jest.useFakeTimers();
beforeEach(resetNativeAudio);
afterEach(() => jest.clearAllTimers());

const WAV = Uint8Array.of(82, 73, 70, 70);

function setup() {
    const audio = createPhoneAudio();
    const onChunk = jest.fn();

    /** The fake microphone takes 50 ms to open. */
    async function startRecording(elapsedMs = 1000) {
        const recording = new AbortController();
        void audio.startRecording(onChunk, recording.signal);
        await jest.advanceTimersByTimeAsync(elapsedMs);
        return { recording, stream: nativeAudio.streams.at(-1)! };
    }

    async function startPlayback() {
        const playback = new AbortController();
        const completion = audio.playWav(WAV, playback.signal);
        await jest.advanceTimersByTimeAsync(0);
        return { playback, completion, player: nativeAudio.players.at(-1)! };
    }

    return { audio, onChunk, startRecording, startPlayback };
}

test('does not prompt for a permission that it has', async () => {
    expect(await setup().audio.requestMicrophonePermission()).toBe(true);
    expect(nativeAudio.permissionRequestCount).toBe(0);
});

test('returns the answer to the permission prompt', async () => {
    nativeAudio.isPermissionGranted = false;
    expect(await setup().audio.requestMicrophonePermission()).toBe(false);
    expect(nativeAudio.permissionRequestCount).toBe(1);
});

test('records 16 kHz mono PCM', async () => {
    const { stream } = await setup().startRecording();
    expect(stream.options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'float32' });
});

test('delivers the first channel at the rate of the hardware', async () => {
    const { startRecording, onChunk } = setup();
    const { stream } = await startRecording();
    stream.events.emit('audioStreamBuffer', { data: Float32Array.of(0.5, -0.5, 1, 1).buffer, sampleRate: 48_000, channels: 2 });
    expect(onChunk).toHaveBeenCalledWith({ samples: Float32Array.of(0.5, -0.5), sampleRate: 48_000 });
});

test.each([
    ['an open microphone', 1000],
    ['a microphone that is still opening', 10],
])('an abort releases %s', async (_, elapsedMs) => {
    const { recording, stream } = await setup().startRecording(elapsedMs);
    recording.abort();
    await jest.runAllTimersAsync();
    expect(stream).toMatchObject({ isStreaming: false, isReleased: true });
});

test('releases a stream that fails to start', async () => {
    nativeAudio.startError = new Error('The microphone is held by another app');
    const start = setup().audio.startRecording(jest.fn(), new AbortController().signal);
    await Promise.all([expect(start).rejects.toBe(nativeAudio.startError), jest.runAllTimersAsync()]);
    expect(nativeAudio.streams[0].isReleased).toBe(true);
});

test('leaves the recording category and mode before playback', async () => {
    const { startRecording, startPlayback } = setup();
    (await startRecording()).recording.abort();
    await startPlayback();
    expect(nativeAudio.session).toEqual({ category: 'playback', mode: 'default', isActive: true });
});

test('a recording that interrupts playback keeps an active session', async () => {
    const { audio, startRecording, startPlayback } = setup();
    (await startPlayback()).playback.abort();
    await startRecording();
    await audio.releaseAudioFocus();
    expect(nativeAudio.session).toMatchObject({ category: 'record', isActive: true });
});

test('plays the audio from a .wav file', async () => {
    const { player } = await setup().startPlayback();
    expect(player.source.uri).toMatch(/^file:.*\.wav$/);
    expect(await new File(player.source.uri).bytes()).toEqual(WAV);
});

test('releases the player and deletes the file when the audio ends', async () => {
    const { player, completion } = await setup().startPlayback();
    player.events.emit('playbackStatusUpdate', { didJustFinish: true, error: null });
    await completion;
    expect(player.isReleased).toBe(true);
    expect(new File(player.source.uri).exists).toBe(false);
});

test('an abort stops the playback', async () => {
    const { player, playback, completion } = await setup().startPlayback();
    playback.abort();
    await completion;
    expect(player.isPlaying).toBe(false);
});

test('rejects when the player reports an error', async () => {
    const { player, completion } = await setup().startPlayback();
    player.events.emit('playbackStatusUpdate', { didJustFinish: false, error: 'Cannot Open' });
    await expect(completion).rejects.toThrow('Cannot Open');
});

test('rejects when the system has paused the player', async () => {
    const { player, completion } = await setup().startPlayback();
    player.events.emit('playbackStatusUpdate', { playing: false });
    jest.advanceTimersByTime(PLAYBACK_IDLE_TIMEOUT_MS);
    await expect(completion).rejects.toThrow('no progress');
});

test('playback that makes progress does not time out', async () => {
    const { player } = await setup().startPlayback();
    await jest.advanceTimersByTimeAsync(PLAYBACK_IDLE_TIMEOUT_MS - 1);
    player.events.emit('playbackStatusUpdate', { playing: true });
    await jest.advanceTimersByTimeAsync(PLAYBACK_IDLE_TIMEOUT_MS - 1);
    expect(player.isPlaying).toBe(true);
});

test("releaseAudioFocus deactivates the session, so that another app's audio resumes", async () => {
    const { audio, startPlayback } = setup();
    (await startPlayback()).playback.abort();
    await audio.releaseAudioFocus();
    expect(nativeAudio.session.isActive).toBe(false);
});
