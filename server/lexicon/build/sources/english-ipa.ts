import { groupBy, sortByScore } from '../collections';

/** The phonemes of Received Pronunciation, in which /ɹ/ occurs only before a vowel. */
const STANDARD_PHONEME =
    /[aeɔ]ɪ|[aə]ʊ|[ɪɛʊ]ə|[iɑɔuɜɛ]ː|[ɪɛæɒʊʌə]|i(?![^əæɒ])|u(?=[əɪ])|t͡ʃ|d͡ʒ|[ln]̩|ɹ(?=[aeiuɔəɪɛʊɑɜæɒʌ])|[pbtdkɡfvθðszʃʒhmnŋljw]/g;

function countRegionalSymbols(transcription: string): number {
    return transcription.replace(STANDARD_PHONEME, '').length;
}

/** WikiPron lists a word's regional pronunciations, unlabelled, among the standard one. This takes the most standard of each word. */
export function chooseEnglishIpa(rows: string[][]): Map<string, string> {
    return new Map(
        Array.from(
            groupBy(rows, ([word]) => word),
            ([word, wordRows]) => {
                const transcriptions = wordRows.map(([, segments]) => segments.replaceAll(' ', ''));
                return [word, sortByScore(transcriptions, transcription => -countRegionalSymbols(transcription))[0]];
            },
        ),
    );
}
