import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import { DUTCH_WIKTIONARY_SOURCES, SOURCES } from '../../lexicon-sources';
import type { ByLanguage, Frequencies, Inflection, SentencePair, WordForm, WordPair } from '../build-types';
import { parseDutchEntry, type WiktionaryEntry } from './dutch-wiktionary';
import { chooseEnglishIpa } from './english-ipa';
import { parseEnglishRow } from './english-wiktionary';
import { parseTable, readTable } from './read-table';
import { correctDutchLemmas, limitEnglishHeadwords } from './reconcile-extracts';

export interface DownloadedSources {
    /** The pairs of the Wiktionary extract whose headwords are in each language. */
    pairs: ByLanguage<WordPair[]>;
    /** The more reliable source is first. */
    forms: ByLanguage<WordForm[]>;
    ipa: ByLanguage<Map<string, string>>;
    frequencies: ByLanguage<Frequencies>;
    sentences: SentencePair[];
}

export const NO_SOURCES: DownloadedSources = {
    pairs: { en: [], nl: [] },
    forms: { en: [], nl: [] },
    ipa: { en: new Map(), nl: new Map() },
    frequencies: { en: new Map(), nl: new Map() },
    sentences: [],
};

/** UniMorph's adjective rows are not used: their features are shifted against their forms. */
const UNIMORPH_INFLECTIONS = new Map<string, Inflection>([
    ['V.PTCP;PST', 'participle'],
    ['V;IND;PST;1;SG', 'past'],
    ['V;IND;PST;PL', 'pastPlural'],
]);
const ENGLISH_ENDINGS: [RegExp, PartOfSpeech, Inflection][] = [
    [/(?:s|men|ae|[ai])$/, 'noun', 'plural'],
    [/ing$/, 'verb', 'presentParticiple'],
    [/ed$/, 'verb', 'past'],
    [/[^aeiou']t$|[ew]n$/, 'verb', 'participle'],
    [/er$/, 'adjective', 'comparative'],
    [/est$/, 'adjective', 'superlative'],
];

function readDutchWiktionary(directory: string): { pairs: WordPair[]; forms: WordForm[]; ipa: Map<string, string> } {
    const ipa = new Map<string, string>();
    const entries = DUTCH_WIKTIONARY_SOURCES.flatMap(({ file }) => {
        const content: Record<string, WiktionaryEntry> = JSON.parse(readFileSync(path.join(directory, file), 'utf8'));
        return Object.entries(content).map(([word, entry]) => {
            const transcription = /^[/[]([^/\]]+)[/\]]/.exec(entry.i ?? '')?.[1];
            if (transcription) {
                ipa.set(word, transcription);
            }
            return parseDutchEntry(word, entry);
        });
    });
    const forms = [...entries.flatMap(entry => entry.forms), ...entries.flatMap(entry => entry.references)];
    return { pairs: entries.flatMap(entry => entry.pairs), forms, ipa };
}

function readEnglishWiktionary(filePath: string): { pairs: WordPair[]; forms: WordForm[]; headwords: Set<string> } {
    const rows = readTable(filePath).flatMap(([line]) => parseEnglishRow(line) ?? []);
    const pairs = rows.flatMap(row => row.pairs);
    // For a headword with translations of its own, a link names a synonym of one sense, and not another spelling.
    const translatedHeadwords = new Set(pairs.map(pair => pair.lemmas.en.toLowerCase()));
    return {
        pairs,
        forms: rows.filter(row => !translatedHeadwords.has(row.headword.toLowerCase())).flatMap(row => row.reference ?? []),
        headwords: new Set(rows.map(row => row.headword)),
    };
}

function readDutchForms(filePath: string): WordForm[] {
    return readTable(filePath).flatMap(([lemma, form, features]) => {
        const inflection = UNIMORPH_INFLECTIONS.get(features);
        return inflection ? [{ form, lemma, partOfSpeech: 'verb' as const, inflection }] : [];
    });
}

function readEnglishForms(filePath: string): WordForm[] {
    return readTable(filePath).flatMap(([lemma, form]) =>
        ENGLISH_ENDINGS.filter(([ending]) => ending.test(form)).map(([, partOfSpeech, inflection]) => ({
            form,
            lemma,
            partOfSpeech,
            inflection,
        })),
    );
}

export function readFrequencies(filePath: string): Frequencies {
    return new Map(readTable(filePath, ' ').map(([word, count]) => [word, Number(count)]));
}

function readTatoeba(filePath: string): SentencePair[] {
    return parseTable(strFromU8(unzipSync(readFileSync(filePath))['nld.txt'])).map(([en, nl]) => ({ en, nl }));
}

/** A name that is the same in both languages needs an entry only when people are likely to look it up. */
function isObscureName({ partOfSpeech, lemmas }: WordPair, frequencies: ByLanguage<Frequencies>): boolean {
    const name = lemmas.nl.toLowerCase();
    return partOfSpeech === 'name' && lemmas.en === lemmas.nl && !frequencies.nl.has(name) && !frequencies.en.has(name);
}

export function readDownloadedSources(directory: string): DownloadedSources {
    const getPath = (name: keyof typeof SOURCES): string => path.join(directory, SOURCES[name].file);
    const dutch = readDutchWiktionary(directory);
    const english = readEnglishWiktionary(getPath('englishWiktionary'));
    const frequencies = { en: readFrequencies(getPath('englishFrequencies')), nl: readFrequencies(getPath('dutchFrequencies')) };
    const dutchPairs = dutch.pairs.filter(pair => !isObscureName(pair, frequencies));
    return {
        pairs: { en: correctDutchLemmas(english.pairs, dutchPairs, dutch.forms), nl: limitEnglishHeadwords(dutchPairs, english.headwords) },
        forms: {
            en: [...readEnglishForms(getPath('englishForms')), ...english.forms],
            nl: [...dutch.forms, ...readDutchForms(getPath('dutchForms'))],
        },
        ipa: { en: chooseEnglishIpa(readTable(getPath('englishIpa'))), nl: dutch.ipa },
        frequencies,
        sentences: readTatoeba(getPath('tatoeba')),
    };
}
