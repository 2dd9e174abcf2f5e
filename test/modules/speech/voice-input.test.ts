import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { MAX_RECORDING_SECONDS } from '~/modules/api/schemas/speech';
import { ServiceError } from '~/modules/api/service-error';
import { createVoiceInput } from '~/modules/speech/voice-input';
import { createFakeAudio } from '~/test/fakes/fake-audio';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';

function setup() {
    const audio = createFakeAudio();
    const service = createFakeTranslationService();
    const speaker = { muteUntilAborted: vi.fn() };
    const checkIsOnline = vi.fn(async () => true);
    const voiceInput = createVoiceInput({ audio, service, speaker, checkIsOnline });

    /** Delivers the audio a second at a time, so that each refresh can finish. */
    async function recordSeconds(seconds: number, amplitude?: number) {
        await setImmediate();
        for (let second = 0; second < seconds; second++) {
            audio.emitAudio(1, amplitude);
            await setImmediate();
        }
    }

    return { audio, service, speaker, checkIsOnline, voiceInput, recordSeconds, getState: voiceInput.store.getState };
}

test('releases the microphone before the final transcript arrives', async () => {
    const { voiceInput, recordSeconds, audio } = setup();
    const transcript = voiceInput.recordTranscript('en');
    await recordSeconds(1);
    voiceInput.stopRecording();
    expect(audio.isRecording).toBe(false);
    expect(await transcript).toBe('good morning');
});

test('a cancelled recording gives neither a transcript nor an error', async () => {
    const { voiceInput, recordSeconds, getState } = setup();
    const transcript = voiceInput.recordTranscript('en');
    await recordSeconds(2);
    voiceInput.cancelRecording();
    expect(await transcript).toBeUndefined();
    expect(getState()).toMatchObject({ status: 'idle', transcript: '', error: undefined });
});

test('a stop during the permission prompt leaves the microphone closed', async () => {
    const { voiceInput, audio } = setup();
    vi.spyOn(audio, 'requestMicrophonePermission').mockImplementation(async () => {
        voiceInput.stopRecording();
        return true;
    });
    await voiceInput.recordTranscript('en');
    expect(audio.isRecording).toBe(false);
});

test('stops by itself at the limit and keeps the transcript', async () => {
    const { voiceInput, recordSeconds } = setup();
    const transcript = voiceInput.recordTranscript('en');
    await recordSeconds(MAX_RECORDING_SECONDS + 1);
    expect(await transcript).toContain('good morning');
});

test('mutes the speaker for as long as it records', async () => {
    const { voiceInput, recordSeconds, speaker } = setup();
    void voiceInput.recordTranscript('en');
    await recordSeconds(1);
    const [muteSignal] = speaker.muteUntilAborted.mock.calls[0];
    expect(muteSignal.aborted).toBe(false);
    voiceInput.stopRecording();
    expect(muteSignal.aborted).toBe(true);
});

test.each([
    ['silence', 0, 0],
    ['loud speech', 0.5, 1],
])('the level of %s', async (_, amplitude, expectedLevel) => {
    const { voiceInput, recordSeconds, getState } = setup();
    void voiceInput.recordTranscript('en');
    await recordSeconds(1, amplitude);
    expect(getState().levels[0]).toBe(expectedLevel);
});

test('goes on after two failed refreshes', async () => {
    const { voiceInput, recordSeconds, service, audio } = setup();
    service.behaviors.transcribe = 'fail';
    void voiceInput.recordTranscript('en');
    await recordSeconds(2);
    expect(audio.isRecording).toBe(true);
});

test('ends after three failed refreshes', async () => {
    const { voiceInput, recordSeconds, service, getState } = setup();
    service.behaviors.transcribe = 'fail';
    void voiceInput.recordTranscript('en');
    await recordSeconds(3);
    expect(getState()).toMatchObject({ status: 'idle', error: 'failed' });
});

test.each(['preparing', 'unavailable'])('ends at the first refresh when transcription is %s', async code => {
    const { voiceInput, recordSeconds, service, getState } = setup();
    service.behaviors.transcribe = new ServiceError(code, `transcription is ${code}`, 503);
    void voiceInput.recordTranscript('en');
    await recordSeconds(1);
    expect(getState().error).toBe(code);
});

test('names the lost connection as the cause of a failure', async () => {
    const { voiceInput, recordSeconds, service, checkIsOnline, getState } = setup();
    void voiceInput.recordTranscript('en');
    await recordSeconds(1);
    checkIsOnline.mockResolvedValue(false);
    service.behaviors.transcribe = new ServiceError('network', 'Network Error');
    await recordSeconds(3);
    expect(getState().error).toBe('offline');
});

test('reports a microphone that cannot be opened', async () => {
    const { voiceInput, audio, getState } = setup();
    audio.recordingError = new Error('The microphone is held by another app');
    await voiceInput.recordTranscript('en');
    expect(getState().error).toBe('microphoneFailed');
});
