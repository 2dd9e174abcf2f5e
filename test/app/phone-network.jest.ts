import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// These run axios on React Native's XMLHttpRequest, which must be global before axios is evaluated.
globalThis.XMLHttpRequest = jest.requireActual<{ default: typeof XMLHttpRequest }>('react-native/Libraries/Network/XMLHttpRequest').default;
const { createAxiosTranslationService } = jest.requireActual<typeof import('~/modules/api/axios-translation-service')>(
    '~/modules/api/axios-translation-service',
);

const REQUEST_ID = 1;
const REQUEST = { text: 'One. Two. Three.', source: 'en', target: 'nl' } as const;
/** axios reports progress at most three times a second. */
const PROGRESS_INTERVAL_MS = 334;

const service = createAxiosTranslationService('https://pontje.example');
const sendNativeRequest = jest.mocked<(request: object, onCreate: (requestId: number) => void) => void>(
    NativeModules.Networking.sendRequest,
);

beforeEach(() => {
    jest.useFakeTimers();
    sendNativeRequest.mockImplementation((_, onCreate) => onCreate(REQUEST_ID));
});

afterEach(() => completeResponse());

function emitNativeEvent(eventName: string, ...args: unknown[]) {
    DeviceEventEmitter.emit(eventName, [REQUEST_ID, ...args]);
}

async function startResponse(status: number) {
    await jest.advanceTimersByTimeAsync(0);
    emitNativeEvent('didReceiveNetworkResponse', status, {}, '');
}

function completeResponse(errorMessage?: string) {
    emitNativeEvent('didCompleteNetworkResponse', errorMessage);
}

function emitSegment(index: number) {
    const line = JSON.stringify({ index, count: 3, result: 'Eén.', sourceStart: 0, sourceEnd: 4, engine: 'neural' });
    emitNativeEvent('didReceiveNetworkIncrementalData', `${line}\n`, -1, -1);
}

async function startStream() {
    const onSegment = jest.fn();
    const onError = jest.fn();
    service.translate(REQUEST, { onSegment }).catch(onError);
    await startResponse(200);
    emitSegment(0);
    return { onSegment, onError };
}

test('reports the first sentence at once', async () => {
    const { onSegment } = await startStream();

    expect(sendNativeRequest.mock.lastCall?.[0]).toMatchObject({ incrementalUpdates: true });
    expect(onSegment).toHaveBeenCalledTimes(1);
});

test('reports a later sentence within the progress interval, also when no further data arrives', async () => {
    const { onSegment } = await startStream();

    emitSegment(1);
    await jest.advanceTimersByTimeAsync(PROGRESS_INTERVAL_MS);

    expect(onSegment).toHaveBeenCalledTimes(2);
});

test('a connection that breaks in mid-stream is a network error', async () => {
    const { onError } = await startStream();

    completeResponse('The network connection was lost.');
    await jest.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});

test('uploads the bytes of a typed array view, with the content type that Android requires', async () => {
    service.transcribe(Uint8Array.of(1, 200, 255, 4).subarray(1, 3), 'en').catch(() => undefined);
    await startResponse(200);

    expect(sendNativeRequest.mock.lastCall?.[0]).toMatchObject({
        data: { base64: Buffer.of(200, 255).toString('base64') },
        headers: { 'content-type': 'audio/wav' },
    });
});

test('returns the bytes of a binary response', async () => {
    const wav = service.speak({ text: 'huis', lang: 'nl', rate: 1 });
    await startResponse(200);

    emitNativeEvent('didReceiveNetworkData', Buffer.of(0, 200, 255).toString('base64'));
    completeResponse();

    expect([...(await wav)]).toEqual([0, 200, 255]);
});
