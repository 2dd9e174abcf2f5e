import { readFileSync } from 'node:fs';

/** Splits text into rows of cells. Blank lines and lines that start with "#" are skipped. */
export function parseTable(text: string, delimiter = '\t'): string[][] {
    return text
        .split('\n')
        .map(line => line.trim())
        .filter(line => line && !line.startsWith('#'))
        .map(line => line.split(delimiter));
}

export function readTable(filePath: string, delimiter?: string): string[][] {
    return parseTable(readFileSync(filePath, 'utf8'), delimiter);
}
