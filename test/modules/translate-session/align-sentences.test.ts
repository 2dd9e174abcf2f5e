import { expect, test } from 'vitest';
import { alignSentences } from '~/modules/translate-session/align-sentences';

const REQUEST = { text: 'It is raining.\n\nWe stay inside.', source: 'en', target: 'nl' } as const;

test('pairs the sentences when both texts have as many', () => {
    const segments = alignSentences(REQUEST, 'Het regent.\n\nWe blijven binnen.');

    expect(segments.map(segment => [REQUEST.text.slice(segment.sourceStart, segment.sourceEnd), segment.result])).toEqual([
        ['It is raining.', 'Het regent.'],
        ['We stay inside.', '\n\nWe blijven binnen.'],
    ]);
});

test('returns one segment when the sentence counts differ', () => {
    const result = 'Het regent, dus we blijven binnen.';

    expect(alignSentences(REQUEST, result)).toEqual([{ index: 0, count: 1, result, sourceStart: 0, sourceEnd: REQUEST.text.length }]);
});
