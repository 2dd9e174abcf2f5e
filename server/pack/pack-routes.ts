import send from '@fastify/send';
import { z } from 'zod';
import { packManifestSchema } from '~/modules/api/schemas/offline-pack';
import type { Capability } from '../capability';
import type { HttpApp } from '../http/http-app';
import { HttpError } from '../http/http-error';
import type { PreparedPack } from './prepare-pack';
import { ARCHIVE_FILE } from './write-pack';

const packFileQuerySchema = z.object({ version: z.string().optional() });

export function registerPackRoutes(app: HttpApp, pack: Capability<PreparedPack>): void {
    app.get('/offline-pack/manifest', { schema: { response: { 200: packManifestSchema } } }, async () => {
        return pack.getService().manifest;
    });

    app.get('/offline-pack/file', { schema: { querystring: packFileQuerySchema } }, async (request, reply) => {
        const { directory, manifest } = pack.getService();
        const { version = manifest.version } = request.query;
        if (version !== manifest.version) {
            throw new HttpError(409, 'pack_changed', `The current pack version is ${manifest.version}`);
        }
        const { type, statusCode, headers, stream } = await send(request.raw, ARCHIVE_FILE, { root: directory, cacheControl: false });
        if (statusCode === 416) {
            reply.header('content-range', `bytes */${manifest.sizeBytes}`);
            throw new HttpError(416, 'invalid_range', `Range is outside the archive's ${manifest.sizeBytes} bytes`);
        }
        if (type === 'error') {
            throw new HttpError(statusCode, 'pack_not_sent', 'A request precondition failed, or the archive cannot be read');
        }
        return reply.status(statusCode).headers(headers).send(stream);
    });
}
