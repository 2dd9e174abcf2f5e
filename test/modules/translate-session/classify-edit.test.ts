import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifyEdit } from '~/modules/translate-session/classify-edit';

const LETTER =
    'Dear Mrs Smit, we have received your request of 3 May and will answer it within six weeks. ' +
    'Please send us a copy of your passport and your last three payslips. The fee is 40 euros.';

test.each([
    ['Wh', 'Where is'],
    ['Where is the station?', 'Where is the station? I am late.'],
    ['where is the station', 'Where is the station?'],
    ['Where is the station?', 'Where is the nearest station?'],
    ['Where is the station?', 'Excuse me, where is the station?'],
    ['Where is teh station?', 'Where is the station?'],
    ['Where is thw station?', 'Where is the station?'],
    ['Where is the stattion?', 'Where is the station?'],
    ['Where is the staton?', 'Where is the station?'],
    ['Where is the statoin', 'Where is the stati'],
    ['Where is the stst', 'Where is the station'],
    ['Where is the d', 'Where is the s'],
    ['Where isthe station', 'Where is the station'],
    ['I dont know', 'I don’t know'],
    ['een cafe', 'een café'],
    ['huose', 'house'],
    ['statiom', 'station'],
    ['Whete', 'Where is the'],
    [LETTER, LETTER.replace('passport', 'licence')],
])('"%s" to "%s" is a revision', (previousText, currentText) => {
    expect(classifyEdit(previousText, currentText)).toBe('revision');
});

test.each([
    ['Where is the station?', 'Where is the station'],
    ['Where is the station?', 'W'],
    ['Where is the station?', 'here is the station?'],
    ['Where is the nearest station?', 'Where is the neares station?'],
    ['Where is the nearest station?', 'Where is the station?'],
    ['Where is teh station', 'Where is the st'],
    [LETTER, LETTER.replace(' The fee is 40 euros.', '')],
])('"%s" to "%s" is an erasure', (previousText, currentText) => {
    expect(classifyEdit(previousText, currentText)).toBe('erasure');
});

test.each([
    ['Where is the station?', 'Where is the hotel?'],
    ['Where is the station?', 'Where is the h'],
    ['Where is the station', 'Where is the statue'],
    ['Where is the bus?', 'Where is the museum?'],
    ['Where is the bar', 'Where is the beach'],
    ['Can you tell me where the station is?', 'Can you tell me where the hotel is?'],
    ['Good morning', 'Good evening'],
    ['See you on Monday', 'See you on Sunday'],
    ['I want tea', 'I want beer'],
    ['Platform 5', 'Platform 6'],
    ['Room A', 'Room B'],
    ['cat', 'car'],
    ['house', 'horse'],
    ['water', 'Can I have some water'],
    ['Thank you', 'I would really like to thank you'],
    ['👍', 'Hello'],
    [LETTER, LETTER.replace('Smit', 'Jansen').replace('40', '95')],
])('"%s" to "%s" is a replacement', (previousText, currentText) => {
    expect(classifyEdit(previousText, currentText)).toBe('replacement');
});

const nonEmptyText = fc.string({ unit: 'grapheme', minLength: 1 });

test('appending is always a revision', () => {
    fc.assert(
        fc.property(nonEmptyText, nonEmptyText, (text, suffix) => classifyEdit(text, text + suffix) === 'revision'),
        { seed: 1 },
    );
});

test('deleting from the end is always an erasure', () => {
    fc.assert(
        fc.property(nonEmptyText, nonEmptyText, (text, suffix) => classifyEdit(text + suffix, text) === 'erasure'),
        { seed: 2 },
    );
});
