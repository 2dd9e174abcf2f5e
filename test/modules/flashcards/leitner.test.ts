import { afterEach, describe, expect, test, vi } from 'vitest';
import { createCard, filterDueCards, gradeCard, selectSessionCards } from '~/modules/flashcards/leitner';
import { buildCard } from '~/test/support/record-factories';

const NOW = new Date('2027-01-08T12:00:00Z');
const DAY_MS = 86_400_000;

function buildItemDueIn(milliseconds) {
    return { card: buildCard({ dueAt: new Date(NOW.getTime() + milliseconds).toISOString() }) };
}

afterEach(() => vi.unstubAllEnvs());

test('a new card is in box 1 and due now', () => {
    expect(createCard(NOW)).toEqual({ box: 1, dueAt: '2027-01-08T12:00:00.000Z', reviews: 0, lapses: 0 });
});

describe('gradeCard', () => {
    test.each([
        ['again', 1, 1, 0],
        ['again', 5, 1, 0],
        ['good', 1, 2, 1],
        ['good', 2, 3, 3],
        ['good', 3, 4, 7],
        ['good', 4, 5, 14],
        ['good', 5, 5, 14],
        ['easy', 1, 3, 3],
        ['easy', 3, 5, 14],
        ['easy', 4, 5, 14],
    ])('%s moves box %i to box %i, due in %i days', (grade, box, expectedBox, expectedDays) => {
        const card = gradeCard(buildCard({ box }), grade, NOW);
        expect([card.box, (Date.parse(card.dueAt) - NOW.getTime()) / DAY_MS]).toEqual([expectedBox, expectedDays]);
    });

    test.each([
        ['again', 3],
        ['good', 2],
        ['easy', 2],
    ])('%s counts a review and leaves %i lapses', (grade, lapses) => {
        expect(gradeCard(buildCard({ reviews: 7, lapses: 2 }), grade, NOW)).toMatchObject({ reviews: 8, lapses });
    });

    test.each([
        ['starts', '2027-03-27T09:00:00+01:00', '2027-03-28T09:00:00+02:00'],
        ['ends', '2027-10-30T09:00:00+02:00', '2027-10-31T09:00:00+01:00'],
    ])('keeps the time of day when daylight-saving time %s', (_, answeredAt, expectedDueAt) => {
        vi.stubEnv('TZ', 'Europe/Amsterdam');
        expect(gradeCard(buildCard(), 'good', new Date(answeredAt)).dueAt).toBe(new Date(expectedDueAt).toISOString());
    });

    test('again is due at the same instant during the repeated hour', () => {
        vi.stubEnv('TZ', 'Europe/Amsterdam');
        expect(gradeCard(buildCard(), 'again', new Date('2027-10-31T02:30:00+01:00')).dueAt).toBe('2027-10-31T01:30:00.000Z');
    });
});

test('filterDueCards includes a card that is due at this instant, and no later one', () => {
    const items = [-1, 0, 1].map(buildItemDueIn);
    expect(filterDueCards(items, NOW)).toEqual(items.slice(0, 2));
});

test('selectSessionCards takes the 20 cards with the earliest due dates', () => {
    const items = Array.from({ length: 25 }, (_, index) => buildItemDueIn(-index * DAY_MS));
    expect(selectSessionCards(items)).toEqual(items.slice(5).reverse());
});
