import { request as sendRequest } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { acceptUploads, MAX_RESERVED_BYTES } from '~/server/http/accept-uploads';
import { createTestContext } from '~/test/support/test-context';

/** Starts a server on which one upload of the maximum size takes the whole reservation. */
async function setup() {
    const { app } = await createTestContext();
    const onAdmitted = vi.fn(async () => undefined);
    app.register(async scope => {
        acceptUploads(scope, { maxBytes: MAX_RESERVED_BYTES, message: 'Too large' });
        scope.post('/', { preParsing: async () => onAdmitted() }, async () => ({}));
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(async () => {
        app.server.closeAllConnections();
        await app.close();
    });

    async function startUnfinishedUpload(headers = {}) {
        const upload = sendRequest(url, { method: 'POST', headers }).on('error', () => undefined);
        upload.write('a');
        await expect.poll(() => onAdmitted).toHaveBeenCalled();
        return upload;
    }
    const getUploadStatus = async () => (await fetch(url, { method: 'POST', body: 'a' })).status;
    return { startUnfinishedUpload, getUploadStatus };
}

test.each([
    ['with the maximum Content-Length', { 'content-length': MAX_RESERVED_BYTES }, 503],
    ['without Content-Length', {}, 503],
    ['with a small Content-Length', { 'content-length': 1000 }, 200],
])('during an upload %s (%j), another one gets %i', async (_name, headers, expectedStatus) => {
    const { startUnfinishedUpload, getUploadStatus } = await setup();

    await startUnfinishedUpload(headers);

    expect(await getUploadStatus()).toBe(expectedStatus);
});

test.each([
    ['completes', 'end'],
    ['is disconnected', 'destroy'],
] as const)('releases the reservation of an upload that %s', async (_name, methodName) => {
    const { startUnfinishedUpload, getUploadStatus } = await setup();
    const upload = await startUnfinishedUpload();

    upload[methodName]();

    await expect.poll(getUploadStatus).toBe(200);
});
