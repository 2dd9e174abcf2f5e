import { z } from 'zod';
import { ocrResponseSchema } from '~/modules/api/schemas/ocr';
import { languageSchema } from '~/modules/language';
import type { Capability } from '../capability';
import { acceptUploads } from '../http/accept-uploads';
import { createDisconnectSignal } from '../http/disconnect-signal';
import type { HttpApp } from '../http/http-app';
import type { OcrService } from './ocr-service';
import { MAX_IMAGE_MEGABYTES, validateImage } from './validate-image';

const querySchema = z.object({ lang: languageSchema.default('nl') });

export function registerOcrRoutes(app: HttpApp, ocr: Capability<OcrService>): void {
    app.register(async (scope: HttpApp) => {
        acceptUploads(scope, {
            maxBytes: MAX_IMAGE_MEGABYTES * 1024 * 1024,
            message: `The image is larger than ${MAX_IMAGE_MEGABYTES} MB`,
        });

        scope.post(
            '/ocr',
            {
                schema: { querystring: querySchema, response: { 200: ocrResponseSchema } },
                // The recognizer loads while the image is being uploaded.
                preParsing: async () => void ocr.getService().startRecognizer(),
            },
            async (request, reply) => {
                const signal = createDisconnectSignal(reply);
                const file = await validateImage(request.body as Buffer | undefined);
                return ocr.getService().recognizeImage({ file, language: request.query.lang }, signal);
            },
        );
    });
}
