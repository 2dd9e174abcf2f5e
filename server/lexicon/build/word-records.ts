import { getOtherLanguage, type Language } from '~/modules/language';
import type { EntryRow, Gloss } from '~/modules/lexicon/lexicon-format';
import { foldText } from '~/utils/fold-text';
import type { ByLanguage, Frequencies, Lexeme, Link, ReadingIndex } from './build-types';
import { dedupeBy, sumBy } from './collections';
import { encodeEntry } from './encode-entry';
import { encodeGloss } from './encode-gloss';
import { rankSenses } from './rank-senses';
import { estimateLexemeFrequencies, weighReadings, type WeightedReading } from './weigh-readings';

const MAX_ENTRY_COUNT = 3;
/** Below this share of a spelling's uses, its own entry gives way to the lemma that it is a form of: "huizen" shows "huis". */
const MIN_HEADWORD_SHARE = 0.1;
const MIN_GLOSS_SHARE = 0.03;
const MIN_CLEAR_SHARE = { core: 0.6, downloaded: 0.9 };
const MIN_CLEAR_MATCH_COUNT = 3;
const MIN_CLEAR_MATCH_RATIO = 0.7;
/** The weight of a pair that both Wiktionary extracts list first. */
const CONFIRMED_WEIGHT = 4;
const MIN_PHRASE_MATCH_RATIO = 0.5;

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
            const headword = { senses, entry: encodeEntry(senses, lang, ipa) };
            lexemes.forEach(lexeme => headwords.set(lexeme, headword));
        }
    }
    return headwords;
}

/** The one-word rule. `headwordShare` is the probability that the spelling is the headword, and not a form of another word. */
function hasClearSense([first, ...others]: Link[], lang: Language, headwordShare: number, occurrenceCount: number): boolean {
    if (first.coreRanks?.[lang] !== undefined) {
        return headwordShare >= MIN_CLEAR_SHARE.core;
    }
    if (headwordShare < MIN_CLEAR_SHARE.downloaded || first.register) {
        return false;
    }
    if (occurrenceCount >= MIN_CLEAR_MATCH_COUNT) {
        const useCount = Math.max(occurrenceCount, first.matchCount + sumBy(others, link => link.matchCount));
        return first.matchCount >= MIN_CLEAR_MATCH_RATIO * useCount;
    }
    return first.weights[lang] >= CONFIRMED_WEIGHT && others.length === 0;
}

/** The words of a phrase can also meet by chance ("that is"), so the corpus must confirm it, unless it is a noun or long. */
function isReliablePhrase(spelling: string, { lexeme, matchCount }: WeightedReading, occurrenceCount: number): boolean {
    if (occurrenceCount > 0 && !lexeme.links.some(link => link.coreRanks)) {
        return matchCount >= MIN_PHRASE_MATCH_RATIO * occurrenceCount;
    }
    return lexeme.links.some(link => link.coreRanks) || ['noun', 'name'].includes(lexeme.partOfSpeech) || spelling.split(' ').length > 2;
}

function buildGlosses(spelling: string, readings: WeightedReading[], { lang, frequencies, occurrences }: WordData): Gloss[] {
    const usableReadings = readings
        .filter((reading, index) => index === 0 || reading.share >= MIN_GLOSS_SHARE)
        .filter(reading => !spelling.includes(' ') || isReliablePhrase(spelling, reading, occurrences.get(spelling) ?? 0));
    return dedupeBy(usableReadings, reading => reading.lexeme.partOfSpeech).map(reading =>
        encodeGloss(reading, rankSenses(reading.lexeme.links, lang, frequencies[getOtherLanguage(lang)])[0], lang),
    );
}

/** Returns one record for each spelling of the language. */
export function buildWordRecords(data: WordData): WordRecord[] {
    const { lang, index, frequencies, occurrences } = data;
    const headwords = buildHeadwords(data);
    const lexemeFrequencies = estimateLexemeFrequencies(index, frequencies[lang]);

    return Array.from(index, ([spelling, unweightedReadings]) => {
        const readings = weighReadings(unweightedReadings, lexemeFrequencies);
        const baseReadings = readings.filter(reading => reading.inflection === 'base');
        const headwordShare = sumBy(baseReadings, reading => reading.share);
        const headword = headwords.get(baseReadings[0]?.lexeme);
        const isCore = headword?.senses[0].coreRanks !== undefined;
        const shownHeadword = isCore || headwordShare >= MIN_HEADWORD_SHARE ? headword : undefined;
        const entries = [shownHeadword, ...readings.map(reading => headwords.get(reading.lexeme))].flatMap(found =>
            found ? [found.entry] : [],
        );
        const frequency = (frequencies[lang].get(spelling) ?? 0) + (isCore ? 1000 : 0);
        const isSuggested = shownHeadword !== undefined && shownHeadword.senses[0].register !== 'vulgar';
        return {
            key: foldText(spelling),
            spelling,
            entries: [...new Set(entries)].slice(0, MAX_ENTRY_COUNT),
            glosses: buildGlosses(spelling, readings, data),
            frequency,
            suggestionScore: isSuggested ? 1 + Math.round(10 * Math.log1p(frequency * headwordShare)) : 0,
            isClear:
                shownHeadword !== undefined && hasClearSense(shownHeadword.senses, lang, headwordShare, occurrences.get(spelling) ?? 0),
        };
    });
}
