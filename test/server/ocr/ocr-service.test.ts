import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { OcrLimits } from '~/server/ocr/ocr-service';
import { NEEDS_FONTS } from '~/test/support/fonts';
import { createOcrServer } from '~/test/support/ocr-server';
import { describeRequiring } from '~/test/support/shared-data';
import { renderTextImage } from '~/test/support/text-image';

vi.mock('node:child_process', { spy: true });

const sign = await renderTextImage([['Alleen pinnen', 100, 250]]);

async function setup(limits: Partial<OcrLimits> = {}) {
    vi.mocked(fork).mockClear();
    const { app, service, postImage } = await createOcrServer(limits);
    onTestFinished(() => app.close());
    const recognizeSign = (signal = new AbortController().signal) => service.recognizeImage({ file: sign, language: 'nl' }, signal);
    return { app, service, postImage, recognizeSign };
}

function getRecognizer(): ChildProcess {
    return vi.mocked(fork).mock.results.at(-1)!.value;
}

describeRequiring([NEEDS_FONTS], 'OcrService', () => {
    test('starts no recognizer before the first image', async () => {
        await setup();
        expect(fork).not.toHaveBeenCalled();
    });

    test('gives concurrent requests their own text from one recognizer', async () => {
        const { postImage } = await setup();
        const texts = ['Ingang', 'Uitgang', 'Kassa gesloten'];
        const responses = await Promise.all(texts.map(async text => postImage(await renderTextImage([[text, 100, 250]]))));
        expect(responses.map(response => response.json().text)).toEqual(texts);
        expect(fork).toHaveBeenCalledOnce();
    });

    test('ends an idle recognizer', async () => {
        const { recognizeSign } = await setup({ idleTimeoutMs: 10 });
        await recognizeSign();
        await expect(once(getRecognizer(), 'exit')).resolves.toEqual([null, 'SIGKILL']);
    });

    test('ends the recognizer when the server closes', async () => {
        const { app, recognizeSign } = await setup();
        await recognizeSign();
        await app.close();
        expect(getRecognizer().killed).toBe(true);
    });

    test('replaces a recognizer that is killed', async () => {
        const { recognizeSign } = await setup();
        const interrupted = recognizeSign();
        getRecognizer().kill('SIGKILL');
        await expect(interrupted).rejects.toMatchObject({ statusCode: 503, code: 'recognizer_stopped' });
        await expect(recognizeSign()).resolves.toMatchObject({ text: 'Alleen pinnen' });
    });

    test('kills a recognizer that hangs', async () => {
        const { recognizeSign } = await setup({ taskTimeoutMs: 50 });
        const hung = recognizeSign();
        const exit = once(getRecognizer(), 'exit');
        getRecognizer().kill('SIGSTOP');
        await expect(hung).rejects.toMatchObject({ statusCode: 503 });
        await expect(exit).resolves.toEqual([null, 'SIGKILL']);
    });

    test('answers 503 with Retry-After while the queue is full', async () => {
        const { postImage, recognizeSign } = await setup({ maxQueueLength: 1 });
        const accepted = [recognizeSign(), recognizeSign()];
        getRecognizer().kill('SIGSTOP');
        const response = await postImage(sign);
        getRecognizer().kill('SIGCONT');
        expect([response.statusCode, response.json().error.code, response.headers['retry-after']]).toEqual([503, 'overloaded', '1']);
        await Promise.all(accepted);
    });

    test('a cancelled request frees its slot in the queue', async () => {
        const { recognizeSign } = await setup({ maxQueueLength: 1 });
        const controller = new AbortController();
        void recognizeSign();
        const cancelled = recognizeSign(controller.signal);
        controller.abort();
        await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });
        await expect(recognizeSign()).resolves.toMatchObject({ text: 'Alleen pinnen' });
    });

    test('stops recognizing when the client disconnects', async () => {
        const { app, service } = await setup();
        const recognizeImage = vi.spyOn(service, 'recognizeImage');
        const url = await app.listen({ host: '127.0.0.1', port: 0 });
        const controller = new AbortController();
        fetch(`${url}/ocr`, { method: 'POST', body: new Uint8Array(sign), signal: controller.signal }).catch(() => undefined);
        await vi.waitFor(() => expect(recognizeImage).toHaveBeenCalled(), { timeout: 60_000, interval: 1 });
        const recognizer = getRecognizer();
        recognizer.kill('SIGSTOP');
        controller.abort();
        await expect(once(recognizer, 'exit')).resolves.toEqual([null, 'SIGKILL']);
    });
});
