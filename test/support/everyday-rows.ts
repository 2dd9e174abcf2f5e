import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '~/modules/language';
import { PROJECT_DIRECTORY } from './test-paths';

/** An input with the regular expressions that a right translation must and must not match. */
export interface EverydayRow {
    category: string;
    source: Language;
    text: string;
    required: string[];
    forbidden: string[];
    caseSensitive?: boolean;
}

export function readEverydayRows(fixtureName = 'everyday.jsonl'): EverydayRow[] {
    const lines = readFileSync(path.join(PROJECT_DIRECTORY, 'test', 'fixtures', fixtureName), 'utf8')
        .trim()
        .split('\n');
    return lines.map(line => JSON.parse(line));
}

/** Returns a description of each pattern of `row` that `translation` violates. */
export function findViolations(row: EverydayRow, translation: string): string[] {
    const matchesPattern = (pattern: string): boolean => new RegExp(pattern, row.caseSensitive ? '' : 'i').test(translation);
    return [
        ...row.required.filter(pattern => !matchesPattern(pattern)).map(pattern => `${JSON.stringify(translation)} lacks /${pattern}/`),
        ...row.forbidden.filter(matchesPattern).map(pattern => `${JSON.stringify(translation)} matches /${pattern}/`),
    ];
}
