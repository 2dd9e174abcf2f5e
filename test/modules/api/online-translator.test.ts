import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createOnlineTranslator, HEALTH_CHECK_WAIT_MS } from '~/modules/api/online-translator';
import { ServiceError } from '~/modules/api/service-error';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';

const REQUEST = { text: 'house', source: 'en', target: 'nl' } as const;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setup({ isPackInstalled = false } = {}) {
    const service = createFakeTranslationService();
    return { service, translateSpy: vi.spyOn(service, 'translate'), translate: createOnlineTranslator(service, () => isPackInstalled) };
}

async function setupAfterTimeout() {
    const context = setup();
    context.service.behaviors = { translate: 'hang', checkHealth: 'hang' };
    context.translate(REQUEST).catch(() => undefined);
    await vi.advanceTimersByTimeAsync(30_000);
    return context;
}

test('retries a failed request without the LLM', async () => {
    const { translate, translateSpy } = setup();
    translateSpy.mockRejectedValueOnce(new ServiceError('internal', '', 500));

    expect(await translate(REQUEST)).toMatchObject({ result: 'huis' });
    expect(translateSpy.mock.calls.map(([request]) => request.skipLlm)).toEqual([undefined, true]);
});

test('retries only once', async () => {
    const { service, translate, translateSpy } = setup();
    service.behaviors.translate = 'fail';

    await expect(translate(REQUEST)).rejects.toMatchObject({ code: 'internal' });
    expect(translateSpy).toHaveBeenCalledTimes(2);
});

test.each(['cancelled', 'preparing'])('does not retry after %s', async code => {
    const { service, translate, translateSpy } = setup();
    service.behaviors.translate = new ServiceError(code, '');

    await expect(translate(REQUEST)).rejects.toMatchObject({ code });
    expect(translateSpy).toHaveBeenCalledTimes(1);
});

test('with the pack, does not retry after a timeout', async () => {
    const { translate, translateSpy } = setup({ isPackInstalled: true });
    translateSpy.mockRejectedValueOnce(new ServiceError('timeout', ''));

    await expect(translate(REQUEST)).rejects.toMatchObject({ code: 'timeout' });
});

test('with the pack, retries after a broken connection', async () => {
    const { translate, translateSpy } = setup({ isPackInstalled: true });
    translateSpy.mockRejectedValueOnce(new ServiceError('network', ''));

    expect(await translate(REQUEST)).toMatchObject({ result: 'huis' });
});

test('a retry that times out opens the circuit', async () => {
    const { service, translate, translateSpy } = setup();
    service.behaviors.checkHealth = 'hang';
    translateSpy.mockRejectedValueOnce(new ServiceError('internal', '', 500)).mockRejectedValueOnce(new ServiceError('timeout', ''));
    await translate(REQUEST).catch(() => undefined);
    translateSpy.mockClear();

    translate(REQUEST).catch(() => undefined);
    await vi.advanceTimersByTimeAsync(HEALTH_CHECK_WAIT_MS);

    expect(translateSpy).not.toHaveBeenCalled();
});

test('after a timeout, the next request waits only for the health check', async () => {
    const { translate } = await setupAfterTimeout();
    const onError = vi.fn();

    translate(REQUEST).catch(onError);
    await vi.advanceTimersByTimeAsync(HEALTH_CHECK_WAIT_MS);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});

test('uses the backend again as soon as it answers', async () => {
    const { service, translate } = await setupAfterTimeout();

    service.behaviors = {};

    expect(await translate(REQUEST)).toMatchObject({ result: 'huis' });
});

test('a health check that answers after the wait restores the backend for the next request', async () => {
    const { service, translate } = await setupAfterTimeout();
    service.behaviors = {};
    const health = await service.checkHealth();
    vi.spyOn(service, 'checkHealth').mockImplementation(() => new Promise(resolve => setTimeout(resolve, 3000, health)));

    translate(REQUEST).catch(() => undefined);
    await vi.advanceTimersByTimeAsync(3000);

    expect(await translate(REQUEST)).toMatchObject({ result: 'huis' });
});
