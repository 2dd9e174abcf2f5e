import { getOtherLanguage, type Language } from '~/modules/language';
import type { EntryRow, Gloss } from '~/modules/lexicon/lexicon-format';
import { foldText } from '~/utils/fold-text';
import type { ByLanguage, Frequencies, Lexeme, Link, ReadingIndex } from './build-types';
import { hasClearSense } from './clear-sense';
import { dedupeBy, sumBy } from './collections';
import { encodeEntry } from './encode-entry';
import { encodeGloss } from './encode-gloss';
import { isCoreLexeme } from './link-properties';
import { rankSenses } from './rank-senses';
import { estimateLexemeFrequencies, weighReadings, type WeightedReading } from './weigh-readings';

const MAX_ENTRY_COUNT = 3;
/** Raises the travel and administration words of the core, which are rare in subtitles, among the suggestions. */
const CORE_FREQUENCY_BONUS = 1000;
/** Below this share of a spelling's uses, its own entry gives way to the lemma that it is a form of: "huizen" shows "huis". */
const MIN_HEADWORD_SHARE = 0.2;
/** A reading below this share is too rare to mention, unless it is in the core. */
const MIN_READING_SHARE = 0.05;
const MIN_PHRASE_MATCH_RATIO = 0.5;
/** The weight of a phrase that a source has as a headword, and not only inside a definition. */
const MIN_PHRASE_WEIGHT = 2.5;

export interface WordRecord {
    key: string;
    spelling: string;
    entries: EntryRow[];
    glosses: Gloss[];
    frequency: number;
    suggestionScore: number;
    isClear: boolean;
}

export interface WordData {
    lang: Language;
    index: ReadingIndex;
    ipa: Map<string, string>;
    frequencies: ByLanguage<Frequencies>;
    /** The number of corpus sentences in which each spelling occurs. */
    occurrences: Map<string, number>;
}

interface Headword {
    senses: Link[];
    entry: EntryRow;
}

/** Lexemes with the same spelling share one entry. */
function buildHeadwords({ lang, index, ipa, frequencies }: WordData): Map<Lexeme, Headword> {
    const headwords = new Map<Lexeme, Headword>();
    for (const readings of index.values()) {
        const lexemes = readings.filter(reading => reading.inflection === 'base').map(reading => reading.lexeme);
        if (lexemes.length > 0) {
            const senses = rankSenses(
                lexemes.flatMap(lexeme => lexeme.links),
                lang,
                frequencies[getOtherLanguage(lang)],
            );
            const headword = { senses, entry: encodeEntry(senses, lang, ipa, frequencies.en) };
            lexemes.forEach(lexeme => headwords.set(lexeme, headword));
        }
    }
    return headwords;
}

/** The words of a phrase can also meet by chance ("that is"), so where the corpus has them, it must confirm the phrase. */
function isReliablePhrase(spelling: string, { lexeme, matchCount }: WeightedReading, { lang, occurrences }: WordData): boolean {
    const occurrenceCount = occurrences.get(spelling) ?? 0;
    if (lexeme.links.some(link => link.coreRanks?.[lang] !== undefined)) {
        return true;
    }
    if (occurrenceCount > 0) {
        return matchCount >= MIN_PHRASE_MATCH_RATIO * occurrenceCount;
    }
    const isSeparableVerb = lexeme.partOfSpeech === 'verb' && !lexeme.lemma.includes(' ');
    const isFixedExpression = ['noun', 'name'].includes(lexeme.partOfSpeech) || spelling.split(' ').length > 2;
    return isSeparableVerb || (isFixedExpression && lexeme.links.some(link => link.weights[lang] >= MIN_PHRASE_WEIGHT));
}

function isWorthSuggesting({ register, partOfSpeech, lemmas }: Link): boolean {
    return register !== 'vulgar' && !(partOfSpeech === 'name' && lemmas.en === lemmas.nl);
}

function buildGlosses(spelling: string, readings: WeightedReading[], headwords: Map<Lexeme, Headword>, data: WordData): Gloss[] {
    const { lang, frequencies } = data;
    const usableReadings = readings.filter(reading => !spelling.includes(' ') || isReliablePhrase(spelling, reading, data));
    return dedupeBy(usableReadings, reading => reading.lexeme.partOfSpeech).map(reading => {
        const { lexeme } = reading;
        const listedSense = headwords.get(lexeme)?.senses.find(link => link.lexemes[lang] === lexeme);
        return encodeGloss(reading, listedSense ?? rankSenses(lexeme.links, lang, frequencies[getOtherLanguage(lang)])[0], lang);
    });
}

/** Returns one record for each spelling of the language. */
export function buildWordRecords(data: WordData): WordRecord[] {
    const { lang, index, frequencies, occurrences } = data;
    const headwords = buildHeadwords(data);
    const lexemeFrequencies = estimateLexemeFrequencies(index, lang, frequencies[lang]);

    return Array.from(index, ([spelling, unweightedReadings]) => {
        const readings = weighReadings(unweightedReadings, lexemeFrequencies);
        const baseReadings = readings.filter(reading => reading.inflection === 'base');
        const headwordShare = sumBy(baseReadings, reading => reading.share);
        const headword = headwords.get(baseReadings[0]?.lexeme);
        const isCore = headword?.senses[0].coreRanks !== undefined;
        const shownHeadword = isCore || headwordShare >= MIN_HEADWORD_SHARE ? headword : undefined;
        const commonReadings = readings.filter(
            (reading, index) => index === 0 || reading.share >= MIN_READING_SHARE || isCoreLexeme(reading.lexeme),
        );
        const entries = [shownHeadword, ...commonReadings.map(reading => headwords.get(reading.lexeme)), headword].flatMap(found =>
            found ? [found.entry] : [],
        );
        const frequency = (frequencies[lang].get(spelling) ?? 0) + (isCore ? CORE_FREQUENCY_BONUS : 0);
        const isSuggested = shownHeadword !== undefined && isWorthSuggesting(shownHeadword.senses[0]);
        return {
            key: foldText(spelling),
            spelling,
            entries: [...new Set(entries)].slice(0, MAX_ENTRY_COUNT),
            glosses: buildGlosses(spelling, commonReadings, headwords, data),
            frequency,
            suggestionScore: isSuggested ? 1 + Math.round(10 * Math.log1p(frequency * headwordShare)) : 0,
            isClear: shownHeadword !== undefined && hasClearSense(shownHeadword.senses, readings, lang, occurrences.get(spelling) ?? 0),
        };
    });
}
