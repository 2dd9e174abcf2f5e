import { expect, test } from 'vitest';
import { en } from '~/i18n/translation/en';
import { nl } from '~/i18n/translation/nl';

function flattenMessages(messages: object, keyPrefix = ''): [key: string, message: string][] {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value] as [string, string]] : flattenMessages(value, `${keyPrefix}${key}.`),
    );
}

function listKeys(messages: object) {
    return flattenMessages(messages)
        .map(([key]) => key)
        .sort();
}

function listPlaceholders(messages: object) {
    return flattenMessages(messages)
        .flatMap(([key, message]) => [...message.matchAll(/{{\s*(\w+)/g)].map(match => `${key}: ${match[1]}`))
        .sort();
}

test('English and Dutch have the same keys', () => {
    expect(listKeys(nl)).toEqual(listKeys(en));
});

test('each message has the same placeholders in both languages', () => {
    expect(listPlaceholders(nl)).toEqual(listPlaceholders(en));
});
