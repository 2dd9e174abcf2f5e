import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createSpeaker } from '~/modules/speech/speaker';
import { createFakeAudio } from '~/test/fakes/fake-audio';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';

function setup({ isPlaybackManual = false } = {}) {
    const audio = Object.assign(createFakeAudio(), { isPlaybackManual });
    const service = createFakeTranslationService();
    const speakSpy = vi.spyOn(service, 'speak');
    const checkIsOnline = vi.fn(async () => true);
    const loadSpeechRate = vi.fn(async () => 1);
    const speaker = createSpeaker({ audio, service, checkIsOnline, loadSpeechRate });
    const speakText = (text: string) => speaker.speakUtterance({ ownerId: 'test', text, lang: 'en' });

    async function startSpeaking(text: string) {
        void speakText(text);
        await setImmediate();
    }

    const getRequests = () => speakSpy.mock.calls.map(([request]) => request);
    return { audio, service, speakSpy, checkIsOnline, loadSpeechRate, speaker, speakText, startSpeaking, getRequests };
}

test('plays the sentences of a text in order', async () => {
    const { speakText, audio } = setup();
    await speakText('Hello, Mr. Smith. How are you?\n\nGoodbye');
    expect(audio.getPlayedTexts()).toEqual(['Hello, Mr. Smith.', 'How are you?', 'Goodbye']);
});

test('plays the first sentence while it synthesizes only the second', async () => {
    const { startSpeaking, audio, getRequests } = setup({ isPlaybackManual: true });
    await startSpeaking('This is one. This is two. This is three.');
    expect(audio.getPlayedTexts()).toEqual(['This is one.']);
    expect(getRequests().map(request => request.text)).toEqual(['This is one.', 'This is two.']);
});

test('a new text replaces the rest of the current one', async () => {
    const { startSpeaking, audio } = setup({ isPlaybackManual: true });
    await startSpeaking('This is one. This is two.');
    await startSpeaking('Another text.');
    audio.finishPlayback();
    await setImmediate();
    expect(audio.getPlayedTexts()).toEqual(['This is one.', 'Another text.']);
});

test('stopSpeaking ends the playback', async () => {
    const { startSpeaking, speaker, audio } = setup({ isPlaybackManual: true });
    await startSpeaking('This is one. This is two.');
    speaker.stopSpeaking();
    await setImmediate();
    expect(audio.isPlaying).toBe(false);
});

test('stopSpeaking cancels the synthesis without an error', async () => {
    const { speakText, speaker, service } = setup();
    service.behaviors.speak = 'hang';
    const speech = speakText('Hello.');
    await setImmediate();
    speaker.stopSpeaking();
    await expect(speech).resolves.toBeUndefined();
});

test('keeps the audio focus until the last sentence has played', async () => {
    const { startSpeaking, audio } = setup({ isPlaybackManual: true });
    const releaseAudioFocus = vi.spyOn(audio, 'releaseAudioFocus');
    await startSpeaking('This is one. This is two.');
    audio.finishPlayback();
    await setImmediate();
    expect(releaseAudioFocus).not.toHaveBeenCalled();
    audio.finishPlayback();
    await setImmediate();
    expect(releaseAudioFocus).toHaveBeenCalledTimes(1);
});

test('replays a text without a request', async () => {
    const { speakText, speakSpy } = setup();
    await speakText('Hello.');
    await speakText('Hello.');
    expect(speakSpy).toHaveBeenCalledTimes(1);
});

test('synthesizes a text again at a changed rate', async () => {
    const { speakText, loadSpeechRate, getRequests } = setup();
    await speakText('Hello.');
    loadSpeechRate.mockResolvedValue(0.7);
    await speakText('Hello.');
    expect(getRequests().map(request => request.rate)).toEqual([1, 0.7]);
});

test('rejects without a request when offline', async () => {
    const { speakText, checkIsOnline, speakSpy } = setup();
    checkIsOnline.mockResolvedValue(false);
    await expect(speakText('Hello.')).rejects.toMatchObject({ code: 'offline' });
    expect(speakSpy).not.toHaveBeenCalled();
});

test('is idle after a failed synthesis', async () => {
    const { speakText, service, speaker } = setup();
    service.behaviors.speak = 'fail';
    await expect(speakText('Hello.')).rejects.toMatchObject({ status: 500 });
    expect(speaker.store.getState()).toEqual({ utterance: undefined, isLoading: false });
});

test('stays silent while muted', async () => {
    const { speakText, speaker, audio } = setup();
    const recording = new AbortController();
    speaker.muteUntilAborted(recording.signal);
    await speakText('During the recording.');
    recording.abort();
    await speakText('After the recording.');
    expect(audio.getPlayedTexts()).toEqual(['After the recording.']);
});
