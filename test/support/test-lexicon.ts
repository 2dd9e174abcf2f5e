import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeLexicon } from '~/server/lexicon/build/write-lexicon';

/** Builds the lexicon from the built-in core alone, and returns a reader of its files for `createLexicon`. */
export function buildCoreLexiconReader() {
    const directory = mkdtempSync(path.join(tmpdir(), 'pontje-lexicon-'));
    writeLexicon(directory);
    const files = Object.fromEntries(readdirSync(directory).map(name => [name, readFileSync(path.join(directory, name), 'utf8')]));
    rmSync(directory, { recursive: true });
    return async (name: string) => files[name];
}
