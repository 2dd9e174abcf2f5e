import type { Frequencies, WordPair } from './build-types';

const DERIVED_WEIGHT_FACTOR = 0.4;
/** Words in -ly that do not mean "in the manner of" the adjective that they seem to be made from. */
const UNRELATED_ADVERB =
    /^(?:hard|late|short|near|bare|high|large|like|love|live|dead|dear|fair|ear|on|most|present|sick|lone|home|low|elder|unlike|even|scarce|read[iy]|real|just|clean|stead|curl|ful|app|sil|bel|al|ho|re|ug|il)ly$/;

function spellAdverb(adjective: string): string {
    return `${adjective
        .replace(/(?<=[^aeiou])y$/, 'i')
        .replace(/(?<=[^aeiou])le$/, '')
        .replace(/(?<!publ)ic$/, 'ical')}ly`;
}

/** A Dutch adjective is also an adverb, so the sources rarely translate an English adverb in -ly. Returns those pairs that they lack. */
export function deriveAdverbs(pairs: WordPair[], englishFrequencies: Frequencies): WordPair[] {
    const listedAdverbs = new Set(pairs.filter(pair => pair.partOfSpeech === 'adverb').map(({ lemmas }) => `${lemmas.en}\t${lemmas.nl}`));
    return pairs
        .filter(pair => pair.partOfSpeech === 'adjective' && !pair.register && pair.weights.en > 0)
        .flatMap(({ lemmas, weights }) => {
            const adverb = spellAdverb(lemmas.en);
            if (!englishFrequencies.has(adverb) || UNRELATED_ADVERB.test(adverb) || listedAdverbs.has(`${adverb}\t${lemmas.nl}`)) {
                return [];
            }
            return {
                lemmas: { en: adverb, nl: lemmas.nl },
                partOfSpeech: 'adverb',
                weights: { en: DERIVED_WEIGHT_FACTOR * weights.en, nl: 0 },
            };
        });
}
