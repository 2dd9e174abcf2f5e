import { z } from 'zod';
import { parseResponseBody } from './response-body';
import { errorResponseSchema } from './schemas/error';
import { segmentLineSchema, type SegmentLine, type TranslateResponse } from './schemas/translate';
import { ServiceError } from './service-error';
import type { TranslateOptions } from './translation-service';

const lineSchema = z.union([segmentLineSchema, errorResponseSchema]);

export interface SegmentStreamReader {
    /** Takes all of the body that has arrived, and reports its new complete lines. It never throws: `finishReading` does. */
    readPartialBody(body: string): void;
    /** Throws a ServiceError unless `body` has every segment, in order. */
    finishReading(body: string): TranslateResponse;
}

/** Creates a reader for one NDJSON response of /translate. */
export function createSegmentStreamReader(onSegment: TranslateOptions['onSegment']): SegmentStreamReader {
    const segments: SegmentLine[] = [];
    let readLength = 0;
    let streamError: unknown;

    function readLine(text: string): void {
        const line = parseResponseBody(text, lineSchema);
        if ('error' in line) {
            throw new ServiceError(line.error.code, line.error.message);
        }
        if (line.index !== segments.length) {
            throw new ServiceError('invalid_response', `Expected segment ${segments.length}, received segment ${line.index}`);
        }
        segments.push(line);
        onSegment?.(line);
    }

    function readPartialBody(body: string): void {
        const completeLength = body.lastIndexOf('\n') + 1;
        if (streamError || completeLength <= readLength) {
            return;
        }
        const lines = body.slice(readLength, completeLength).split('\n').filter(Boolean);
        readLength = completeLength;
        try {
            lines.forEach(readLine);
        } catch (error) {
            streamError = error;
        }
    }

    function finishReading(body: string): TranslateResponse {
        readPartialBody(`${body}\n`);
        if (streamError) {
            throw streamError;
        }
        const lastSegment = segments.at(-1);
        if (lastSegment?.count !== segments.length) {
            throw new ServiceError('invalid_response', `The stream ended early, after ${segments.length} segments`);
        }
        return { result: segments.map(segment => segment.result).join(''), engine: lastSegment.engine };
    }

    return { readPartialBody, finishReading };
}
