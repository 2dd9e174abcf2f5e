import axios from 'axios';
import { createHash } from 'node:crypto';
import { Agent } from 'node:http';
import { expect, test } from 'vitest';
import { NDJSON_MEDIA_TYPE } from '~/modules/api/schemas/translate';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { buildLongText, buildRequest, fetchTranslation, postTranslate } from '~/test/support/translate-request';
import { NEEDS_NGINX, startNginx } from './nginx';
import { startReplica } from './replica';

describeRequiring([NEEDS_RESOURCES], 'one replica', () => {
    test('finishes the request in flight on SIGTERM, and exits with code 0', async () => {
        const replica = await startReplica();
        const response = await postTranslate(replica.url, buildRequest(buildLongText(80)), NDJSON_MEDIA_TYPE);
        const [exitCode, body] = await Promise.all([replica.stop('SIGTERM'), response.text()]);
        expect(JSON.parse(body.trim().split('\n').at(-1))).toMatchObject({ index: 79, count: 80 });
        expect(exitCode).toBe(0);
    });
});

describeRequiring([NEEDS_RESOURCES, NEEDS_NGINX], 'two replicas behind nginx', () => {
    test('serve identical packs from separate data directories', async () => {
        const replicas = await Promise.all([startReplica(), startReplica({ DATA_DIRECTORY: await createTemporaryDirectory() })]);
        const nginx = await startNginx(replicas.map(replica => replica.url));
        const manifests = await Promise.all(replicas.map(replica => axios.get(`${replica.url}/offline-pack/manifest`)));
        const archive = await axios.get(`${nginx.url}/offline-pack/file`, { responseType: 'arraybuffer' });
        const sha256 = createHash('sha256').update(archive.data).digest('hex');
        expect(manifests.map(manifest => manifest.data.sha256)).toEqual([sha256, sha256]);
    });

    test('limit the rate by the real client address', async () => {
        const replica = await startReplica({ RATE_LIMIT_PER_MINUTE: '1' });
        const nginx = await startNginx([replica.url, replica.url]);
        async function getStatus(localAddress, claimedAddress) {
            const options = {
                httpAgent: new Agent({ localAddress }),
                headers: { 'x-forwarded-for': claimedAddress },
                validateStatus: null,
            };
            return (await axios.get(`${nginx.url}/dictionary?word=house&lang=en`, options)).status;
        }
        expect(await getStatus('127.0.0.2', '127.0.0.10')).toBe(200);
        expect(await getStatus('127.0.0.2', '127.0.0.11')).toBe(429);
        expect(await getStatus('127.0.0.3', '127.0.0.10')).toBe(200);
    });

    test('lose no request after one retry when a replica is killed', async () => {
        const replicas = await Promise.all([startReplica(), startReplica()]);
        const nginx = await startNginx(replicas.map(replica => replica.url));
        const numbers = Array.from({ length: 30 }, (_, index) => String(index + 100));
        let retryCount = 0;
        const responses = numbers.map(number => {
            const request = buildRequest(`We sold ${number} tickets. ${buildLongText(8)}`);
            return fetchTranslation(nginx.url, request).catch(() => {
                retryCount += 1;
                return fetchTranslation(nginx.url, request);
            });
        });
        await Promise.race(responses);
        await replicas[0].stop('SIGKILL');
        expect((await Promise.all(responses)).map(({ result }) => /\d+/.exec(result)[0])).toEqual(numbers);
        expect(retryCount).toBeGreaterThan(0);
    });
});
