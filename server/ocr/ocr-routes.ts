import { z } from 'zod';
import { ocrResponseSchema } from '~/modules/api/schemas/ocr';
import { languageSchema } from '~/modules/language';
import type { Capability } from '../capability';
import { createDisconnectSignal } from '../http/disconnect-signal';
import { sendError } from '../http/error-handler';
import type { HttpApp } from '../http/http-app';
import { HttpError } from '../http/http-error';
import type { OcrService } from './ocr-service';
import { MAX_IMAGE_MEGABYTES, validateImage } from './validate-image';

const querySchema = z.object({ lang: languageSchema.default('nl') });

export function registerOcrRoutes(app: HttpApp, ocr: Capability<OcrService>): void {
    app.register(async (scope: HttpApp) => {
        // The bytes decide whether the body is an image, whatever its Content-Type says.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

        scope.post(
            '/ocr',
            {
                bodyLimit: MAX_IMAGE_MEGABYTES * 1024 * 1024,
                schema: { querystring: querySchema, response: { 200: ocrResponseSchema } },
                // The recognizer loads while the image is being uploaded.
                preParsing: async () => void ocr.getService().startRecognizer(),
                errorHandler(error, request, reply) {
                    const sizeError = new HttpError(413, 'too_large', `The image is larger than ${MAX_IMAGE_MEGABYTES} MB`);
                    sendError(error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? sizeError : error, request, reply);
                },
            },
            async (request, reply) => {
                const signal = createDisconnectSignal(reply);
                const file = await validateImage(request.body as Buffer | undefined);
                return ocr.getService().recognizeImage({ file, language: request.query.lang }, signal);
            },
        );
    });
}
