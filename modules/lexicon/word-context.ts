import type { Language } from '~/modules/language';

/** What the preceding word announces: a noun or adjective ("the work"), or a verb ("we work"). */
export type WordContext = 'nominal' | 'verbal';

const NOMINAL_MARKERS: Record<Language, RegExp> = {
    en: /^(?:the|an?|my|your|his|our|their|its|every|some|any|no|another|very|of|for|with|in|on|at|by|from|without)$/,
    nl: /^(?:de|een|geen|mijn|m'n|z'n|jouw|uw|onze|hun|elke?|iedere?|welke?|veel|heel|erg|van|voor|met|in|op|naar|bij|zonder)$/,
};

const VERBAL_MARKERS: Record<Language, RegExp> = {
    en: /^(?:i|you|he|she|we|they|who|will|would|can|cannot|could|should|must|might|let's|please|never|(?:do|does|did|ca|wo|could|would|should)n't|\w+'(?:ll|d|ve))$/,
    nl: /^(?:ik|jij|u|hij|zij|ze|wij|we|men|wie)$/,
};

/** `previousWord` is in lower case. */
export function detectWordContext(previousWord: string, lang: Language): WordContext | undefined {
    if (NOMINAL_MARKERS[lang].test(previousWord)) {
        return 'nominal';
    }
    return VERBAL_MARKERS[lang].test(previousWord) ? 'verbal' : undefined;
}
