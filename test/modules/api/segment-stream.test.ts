import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSegmentStreamReader } from '~/modules/api/segment-stream';

function formatLines(results: string[]) {
    return results.map(
        (result, index) => `${JSON.stringify({ index, count: results.length, result, sourceStart: 0, sourceEnd: 1, engine: 'neural' })}\n`,
    );
}

const resultLists = fc.array(fc.string({ unit: 'binary' }), { minLength: 1 });

test('reports each segment once, wherever the body is split', () => {
    const property = fc.property(resultLists, fc.integer({ min: 1, max: 200 }), (results, packetLength) => {
        const body = formatLines(results).join('');
        const reportedResults: string[] = [];
        const reader = createSegmentStreamReader(segment => reportedResults.push(segment.result));

        for (let length = 0; length < body.length; length += packetLength) {
            reader.readPartialBody(body.slice(0, length));
        }

        expect(reader.finishReading(body)).toEqual({ result: results.join(''), engine: 'neural' });
        expect(reportedResults).toEqual(results);
    });
    fc.assert(property, { seed: 1 });
});

test('rejects a body that is truncated anywhere', () => {
    const property = fc.property(resultLists, fc.nat(), (results, cutIndex) => {
        const body = formatLines(results).join('').trimEnd();
        const reader = createSegmentStreamReader(undefined);

        expect(() => reader.finishReading(body.slice(0, cutIndex % body.length))).toThrow(
            expect.objectContaining({ code: 'invalid_response' }),
        );
    });
    fc.assert(property, { seed: 2 });
});

test('rejects segments that are out of order', () => {
    const body = formatLines(['Een.', ' Twee.']).reverse().join('');

    expect(() => createSegmentStreamReader(undefined).finishReading(body)).toThrow('Expected segment 0, received segment 1');
});

test('rejects with the code of an error line', () => {
    const body = `${formatLines(['Een.', ' Twee.'])[0]}{"error":{"code":"overloaded","message":"The queue is full"}}\n`;

    expect(() => createSegmentStreamReader(undefined).finishReading(body)).toThrow(expect.objectContaining({ code: 'overloaded' }));
});
