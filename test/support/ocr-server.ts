import { Capability } from '~/server/capability';
import { registerOcrRoutes } from '~/server/ocr/ocr-routes';
import type { OcrLimits } from '~/server/ocr/ocr-service';
import { prepareOcr } from '~/server/ocr/prepare-ocr';
import { createTestContext } from './test-context';

/** Returns a backend with only `POST /ocr`. Its task timeout allows for a busy test machine. */
export async function createOcrServer(limits: Partial<OcrLimits> = {}) {
    const { app, context } = await createTestContext();
    const ocr = new Capability('ocr', prepareOcr(context, { taskTimeoutMs: 100_000, ...limits }), app.log);
    registerOcrRoutes(app, ocr);
    const service = (await ocr.settled)!;

    function postImage(payload: Buffer, lang = 'nl', contentType = 'image/jpeg') {
        return app.inject({ method: 'POST', url: `/ocr?lang=${lang}`, payload, headers: { 'content-type': contentType } });
    }

    return { app, service, postImage };
}
