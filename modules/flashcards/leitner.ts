import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

export const MAX_BOX = 5;
export const MAX_SESSION_SIZE = 20;

export const GRADES = ['again', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

/** The interval of box 1 is at index 0. */
const INTERVAL_DAYS = [0, 1, 3, 7, 14];
const BOX_INCREMENTS = { good: 1, easy: 2 };

export const cardStateSchema = z.object({
    box: z.int().min(1).max(MAX_BOX),
    dueAt: z.iso.datetime(),
    reviews: z.int().nonnegative(),
    lapses: z.int().nonnegative(),
});
export type CardState = z.infer<typeof cardStateSchema>;

export function createCard(now: Date): CardState {
    return { box: 1, dueAt: now.toISOString(), reviews: 0, lapses: 0 };
}

function getNextBox(card: CardState, grade: Grade): number {
    return grade === 'again' ? 1 : Math.min(card.box + BOX_INCREMENTS[grade], MAX_BOX);
}

export function getNextIntervalDays(card: CardState, grade: Grade): number {
    return INTERVAL_DAYS[getNextBox(card, grade) - 1];
}

/** Intervals are local calendar days, so a card keeps its time of day across a daylight-saving change. */
export function gradeCard(card: CardState, grade: Grade, now: Date): CardState {
    return {
        box: getNextBox(card, grade),
        dueAt: addDays(now, getNextIntervalDays(card, grade)).toISOString(),
        reviews: card.reviews + 1,
        lapses: card.lapses + (grade === 'again' ? 1 : 0),
    };
}

export function isCardDue(card: CardState, now: Date): boolean {
    return card.dueAt <= now.toISOString();
}

/** Compares ISO timestamps as text, which spares parsing thousands of them. */
export function filterDueCards<T extends { card: CardState }>(items: readonly T[], now: Date): T[] {
    const timestamp = now.toISOString();
    return items.filter(({ card }) => card.dueAt <= timestamp);
}

/** Returns at most MAX_SESSION_SIZE of `items`, earliest due date first. */
export function selectSessionCards<T extends { card: CardState }>(items: readonly T[]): T[] {
    return items
        .map(item => ({ item, dueTime: Date.parse(item.card.dueAt) }))
        .sort((first, second) => first.dueTime - second.dueTime)
        .slice(0, MAX_SESSION_SIZE)
        .map(({ item }) => item);
}
