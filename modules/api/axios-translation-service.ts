import { create } from 'axios';
import type { z } from 'zod';
import { parseResponseBody } from './response-body';
import { dictionaryEntrySchema, suggestionsResponseSchema } from './schemas/dictionary';
import { healthSchema } from './schemas/health';
import { ocrResponseSchema } from './schemas/ocr';
import { packManifestSchema } from './schemas/offline-pack';
import { transcribeResponseSchema } from './schemas/speech';
import { NDJSON_MEDIA_TYPE } from './schemas/translate';
import { createSegmentStreamReader } from './segment-stream';
import { sendRequest, type RequestConfig } from './send-request';
import type { TranslationService } from './translation-service';

/** axios sends the whole buffer of a typed array, even when the array is a view of a part of it, so the bytes are copied. */
function createUploadConfig(bytes: Uint8Array, contentType: string): RequestConfig {
    return { method: 'post', data: new Uint8Array(bytes).buffer, headers: { 'Content-Type': contentType } };
}

export function createAxiosTranslationService(baseUrl: string): TranslationService {
    const client = create({ baseURL: baseUrl });

    async function requestJson<Body>(config: RequestConfig, schema: z.ZodType<Body>): Promise<Body> {
        return parseResponseBody(await sendRequest(client, config, 'text'), schema);
    }

    async function requestBytes(config: RequestConfig): Promise<Uint8Array> {
        return new Uint8Array(await sendRequest(client, config, 'arraybuffer'));
    }

    return {
        checkHealth() {
            return requestJson({ url: '/health' }, healthSchema);
        },

        async translate(request, { signal, onSegment } = {}) {
            const reader = createSegmentStreamReader(onSegment);
            const config: RequestConfig = {
                url: '/translate',
                method: 'post',
                data: request,
                headers: { Accept: NDJSON_MEDIA_TYPE },
                signal,
                // axios has no response stream on React Native, but XMLHttpRequest exposes the text that has arrived.
                onDownloadProgress: ({ event }) => reader.readPartialBody(event?.target?.responseText ?? ''),
            };
            return reader.finishReading(await sendRequest(client, config, 'text'));
        },

        lookup(word, lang, signal) {
            return requestJson({ url: '/dictionary', params: { word, lang }, signal }, dictionaryEntrySchema);
        },

        async suggestWords(prefix, lang, signal) {
            const config = { url: '/dictionary/suggestions', params: { word: prefix, lang }, signal };
            return (await requestJson(config, suggestionsResponseSchema)).suggestions;
        },

        async transcribe(wav, lang, signal) {
            const config = { url: '/speech/transcribe', params: { lang }, signal, ...createUploadConfig(wav, 'audio/wav') };
            return (await requestJson(config, transcribeResponseSchema)).text;
        },

        speak(request, signal) {
            return requestBytes({ url: '/speech/synthesize', method: 'post', data: request, signal });
        },

        recognize(image, lang, signal) {
            return requestJson({ url: '/ocr', params: { lang }, signal, ...createUploadConfig(image, 'image/jpeg') }, ocrResponseSchema);
        },

        fetchPackManifest(signal) {
            return requestJson({ url: '/offline-pack/manifest', signal }, packManifestSchema);
        },

        fetchPack({ version, chunkBytes, sizeBytes }, chunkIndex, signal) {
            const firstByte = chunkIndex * chunkBytes;
            const lastByte = Math.min(firstByte + chunkBytes, sizeBytes) - 1;
            return requestBytes({
                url: '/offline-pack/file',
                params: { version },
                headers: { Range: `bytes=${firstByte}-${lastByte}` },
                signal,
            });
        },
    };
}
