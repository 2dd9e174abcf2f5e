import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Language } from '~/modules/language';

export const TESSERACT_LANGUAGES: Record<Language, string> = { en: 'eng', nl: 'nld' };
export const LANGUAGE_DATA_VERSION = '4.0.0_best_int';

/** Unpacks the data of both languages from their npm packages, because a Tesseract worker loads every language from one directory. */
export async function unpackLanguageData(outputDirectory: string): Promise<void> {
    for (const code of Object.values(TESSERACT_LANGUAGES)) {
        const compressed = await readFile(require.resolve(`@tesseract.js-data/${code}/${LANGUAGE_DATA_VERSION}/${code}.traineddata.gz`));
        await writeFile(path.join(outputDirectory, `${code}.traineddata`), await promisify(gunzip)(compressed));
    }
}
