import { dictionary as cmuDictionary } from 'cmu-pronouncing-dictionary';
import { groupBy, sortByScore } from '../collections';

/** The Received Pronunciation of each ARPAbet phoneme that is not simply its lower-case letter. */
const IPA_SYMBOLS: Record<string, string> = {
    AA: 'ɒ',
    AE: 'æ',
    AH: 'ʌ',
    AO: 'ɔː',
    AW: 'aʊ',
    AY: 'aɪ',
    EH: 'ɛ',
    ER: 'ɜːɹ',
    EY: 'eɪ',
    IH: 'ɪ',
    IY: 'iː',
    OW: 'əʊ',
    OY: 'ɔɪ',
    UH: 'ʊ',
    UW: 'uː',
    AH0: 'ə',
    ER0: 'əɹ',
    IY0: 'i',
    CH: 'tʃ',
    DH: 'ð',
    G: 'ɡ',
    HH: 'h',
    JH: 'dʒ',
    NG: 'ŋ',
    R: 'ɹ',
    SH: 'ʃ',
    TH: 'θ',
    Y: 'j',
    ZH: 'ʒ',
};
/** What a vowel becomes when the /ɹ/ after it is silent. */
const VOWELS_BEFORE_SILENT_R: Record<string, string> = { ɒ: 'ɑː', ɛ: 'ɛə', ɪ: 'ɪə', iː: 'ɪə', ʊ: 'ʊə' };
const SILENT_R = /(iː|[ɒɛɪʊ])?ɹ(?![aeiuɔəɪɛʊɑɜæɒʌ])/g;
/** An American vowel that is another one in Britain before these consonants: bath, dance, off, long. */
const SHIFTED_VOWELS: [RegExp, string][] = [
    [/æ(?=[fθ]|s(?:[tkp]|$)|n(?:s|tʃ|t$))/, 'ɑː'],
    [/ɔː(?=[fŋɡ]|s(?:t|$))/, 'ɒ'],
];

const REGIONAL_SOUND = /a(?![ɪʊ])|e(?![ɪə])|o|[ɑɜ](?!ː)|ɔ(?![ːɪ])|ɪ[jʊ]/;
const REGIONAL_PENALTY = 0.25;

function convertArpabet(phonemes: string): string {
    const american = phonemes
        .split(' ')
        .map(phoneme => IPA_SYMBOLS[phoneme] ?? IPA_SYMBOLS[phoneme.replace(/\d/, '')] ?? phoneme.toLowerCase())
        .join('');
    const shifted = SHIFTED_VOWELS.reduce((text, [pattern, vowel]) => text.replace(pattern, vowel), american);
    return shifted.replace(SILENT_R, (_, vowel?: string) => (vowel ? VOWELS_BEFORE_SILENT_R[vowel] : ''));
}

function listBigrams(transcription: string): string[] {
    return Array.from(` ${transcription}`, (symbol, index) => symbol + (transcription[index] ?? ' '));
}

/** The Dice coefficient of two transcriptions' symbol bigrams. */
function measureSimilarity(left: string, right: string): number {
    const [leftBigrams, rightBigrams] = [listBigrams(left), listBigrams(right)];
    return (2 * leftBigrams.filter(bigram => rightBigrams.includes(bigram)).length) / (leftBigrams.length + rightBigrams.length);
}

/**
 * WikiPron lists a word's regional and dialect pronunciations, unlabelled, among the standard one. This takes the one closest to the
 * CMU Pronouncing Dictionary's, and none for a word that has several and is not in that dictionary.
 */
export function chooseEnglishIpa(rows: string[][]): Map<string, string> {
    const chosenTranscriptions = new Map<string, string>();
    for (const [word, wordRows] of groupBy(rows, ([rowWord]) => rowWord)) {
        // Tie bars and non-syllabic marks are used by only some contributors.
        const transcriptions = [...new Set(wordRows.map(([, segments]) => segments.replace(/[ \u032f\u0361]/g, '')))];
        if (transcriptions.length === 1) {
            chosenTranscriptions.set(word, transcriptions[0]);
        } else if (Object.hasOwn(cmuDictionary, word.toLowerCase())) {
            const reference = convertArpabet(cmuDictionary[word.toLowerCase()]);
            chosenTranscriptions.set(
                word,
                sortByScore(
                    transcriptions,
                    transcription =>
                        measureSimilarity(transcription, reference) - (REGIONAL_SOUND.test(transcription) ? REGIONAL_PENALTY : 0),
                )[0],
            );
        }
    }
    return chosenTranscriptions;
}
