import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startLoopbackServer } from './loopback-server';

/** The NDJSON response to "One. Two." */
export const FIRST_SEGMENT_LINE = '{"index":0,"count":2,"result":"Eén.","sourceStart":0,"sourceEnd":4,"engine":"neural"}\n';
export const LAST_SEGMENT_LINE = '{"index":1,"count":2,"result":" Twee.","sourceStart":5,"sourceEnd":9,"engine":"neural"}\n';

/** Starts a loopback server that records each request and allows any origin. It closes when the current test ends. */
export async function startMockBackend(sendResponse: (response: ServerResponse) => void) {
    const requests: { url: URL; headers: IncomingHttpHeaders; body: Buffer }[] = [];
    const url = await startLoopbackServer(async (request, response) => {
        response.setHeader('access-control-allow-origin', '*').setHeader('access-control-allow-headers', '*');
        if (request.method === 'OPTIONS') {
            response.end();
            return;
        }
        requests.push({ url: new URL(request.url!, 'http://127.0.0.1'), headers: request.headers, body: await buffer(request) });
        sendResponse(response);
    });
    return { requests, url };
}
