import { expect, test } from '@jest/globals';
import { getDisplaySize } from '~/components/dictionary/display-size';

test('a word that fits has the display size', () => {
    expect(getDisplaySize('ziekenhuis', 326, 1)).toBe('display');
});

test('a larger font scale selects a smaller size', () => {
    expect(getDisplaySize('ziekenhuis', 326, 2)).toBe('2xl');
});

test('a narrower line selects a smaller size', () => {
    expect(getDisplaySize('zorgverzekering', 326, 1)).toBe('display');
    expect(getDisplaySize('zorgverzekering', 256, 1)).toBe('2xl');
});

test('a phrase is sized by its longest word', () => {
    expect(getDisplaySize('long-term disability insurance', 256, 1)).toBe('display');
});

test('a word that fits at no size has the base size', () => {
    expect(getDisplaySize('arbeidsongeschiktheidsverzekering', 256, 2)).toBe('base');
});
