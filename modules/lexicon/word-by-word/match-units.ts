import type { Language } from '~/modules/language';

import { getInitialCase } from '~/modules/translator/letter-case';
import { findWord, selectWordRow } from '../find-word';
import type { Gloss } from '../lexicon-format';
import { findWords, getWordKey } from '../lookup-keys';
import type { ResolvedWordRow, ShardReader } from '../shard-reader';
import { joinCompoundGlosses, splitCompound } from '../split-compound';

const MAX_NAME_LENGTH = 9;

/** A word or phrase of the source. It stays as it is when `glosses` is empty. */
export interface Unit {
    /** The spaces and punctuation between the previous unit and this one. */
    separator: string;
    source: string;
    glosses: Gloss[];
    /** Whether the dictionary writes the word with a capital, as it does "Monday". */
    hasCapital?: boolean;
}

/** Words that only spaces separate. */
interface WordRun {
    separator: string;
    words: string[];
}

function splitIntoRuns(text: string): { runs: WordRun[]; trailing: string } {
    const runs: WordRun[] = [];
    let offset = 0;
    for (const word of findWords(text)) {
        const separator = text.slice(offset, word.start);
        if (separator === ' ' && runs.length > 0) {
            runs[runs.length - 1].words.push(word.text);
        } else {
            runs.push({ separator, words: [word.text] });
        }
        offset = word.end;
    }
    return { runs, trailing: text.slice(offset) };
}

type Match = Omit<Unit, 'separator'>;

function matchPhrase(rows: ResolvedWordRow[], source: string): Match | undefined {
    const match = selectWordRow(rows, source);
    if (!match?.glosses.length) {
        return undefined;
    }
    const [[headword]] = match.entries;
    return { source, glosses: match.glosses, hasCapital: headword !== headword.toLowerCase() };
}

async function glossUnknownWord(reader: ShardReader, word: string, lang: Language): Promise<Gloss[]> {
    if (lang === 'en') {
        return (await findWord(reader, word.replace(/['’]s$/, ''), lang))?.glosses ?? [];
    }
    // Splitting reads many shards, so it is skipped for a code, and for a capitalized word that is short enough to be a name.
    const mayBeCompound = !/\d/.test(word) && (getInitialCase(word) === 'lower' || word.length > MAX_NAME_LENGTH);
    const parts = mayBeCompound ? await splitCompound(reader, word) : undefined;
    return parts ? [joinCompoundGlosses(parts)] : [];
}

/** Matches the start of `words`, and returns the words that remain. */
async function matchNextUnit(reader: ShardReader, words: string[], lang: Language): Promise<[Match, string[]]> {
    const [firstWord] = words;
    const rows = await reader.readWordRows(getWordKey(firstWord), lang);
    const maxWordCount = Math.max(...rows.map(row => row.key.split(' ').length));
    for (let wordCount = Math.min(words.length, maxWordCount); wordCount > 1; wordCount--) {
        const phrase = matchPhrase(rows, words.slice(0, wordCount).join(' '));
        if (phrase) {
            return [phrase, words.slice(wordCount)];
        }
    }
    // The particle of a Dutch separable verb ends the clause: "ik bel je morgen op".
    const separatedVerb = lang === 'nl' && words.length > 2 && matchPhrase(rows, `${firstWord} ${words[words.length - 1]}`);
    if (separatedVerb && separatedVerb.glosses.every(([, partOfSpeech]) => partOfSpeech === 'verb')) {
        return [separatedVerb, words.slice(1, -1)];
    }
    const word = matchPhrase(rows, firstWord) ?? { source: firstWord, glosses: await glossUnknownWord(reader, firstWord, lang) };
    return [word, words.slice(1)];
}

/** Splits a sentence into units, the longest phrase first. `trailing` is the text after the last unit. */
export async function matchUnits(reader: ShardReader, sentence: string, lang: Language): Promise<{ units: Unit[]; trailing: string }> {
    const { runs, trailing } = splitIntoRuns(sentence);
    const units: Unit[] = [];
    for (let { separator, words } of runs) {
        while (words.length > 0) {
            const [match, remainingWords] = await matchNextUnit(reader, words, lang);
            units.push({ ...match, separator });
            separator = ' ';
            words = remainingWords;
        }
    }
    return { units, trailing };
}
