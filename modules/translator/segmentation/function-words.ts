import type { Language } from '~/modules/language';
import { createWordSet } from '~/modules/translator/word-set';

/** Words that need a continuation. Prepositions that are also verb particles ("let op", "check in") are left out. */
const CONTINUATION_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet(`
        a an the and or but of to for from with without at by as than into onto between during per via my your our their its this
        because if whether which whose although unless until shall &`),
    nl: createWordSet(`
        de het een en of van met naar te tot zonder tussen tijdens per via mijn uw jouw onze deze omdat als dat die zodat zodra terwijl
        hoewel tenzij indien wegens volgens vanaf sinds door bij wordt worden &`),
};

/** Words that usually need a continuation, but can also end a phrase. */
const PARTICLES: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('on in about near since before after next last every'),
    nl: createWordSet('op in aan uit over voor na om tegen'),
};

/** Words that are not names, so that a capital marks the start of a sentence. */
const SENTENCE_OPENERS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet(`
        a an the this that these those there here it he she we they you my your his her our their its what when where who why how which
        and but or so if as at in on for from with by to of after before because although however then now also yet still please thank
        thanks is are was were do does did don can could would should have has had no not yes all some many most each every one both
        let see call bring take come go get make use send ask keep dear kind best while since during meanwhile according`),
    nl: createWordSet(`
        de het een dit dat deze die er hier daar ik jij je u hij zij ze wij we jullie mijn uw jouw zijn haar ons onze hun wat wanneer
        waar wie waarom hoe welke en maar of dus als in op voor met bij na naar om aan door uit tot over omdat hoewel toch dan nu ook
        daarna daarom toen bedankt dank graag is was waren bent ben heb hebt heeft hebben kan kun kunt wil wilt moet mag geen niet ja
        nee alle veel elke iedereen neem bel kom ga stuur kijk let zie vergeet geachte beste volgens tijdens sinds vanaf zo nog morgen`),
};

export function isContinuationWord(word: string, language: Language): boolean {
    // A capital "A" is a label ("Gate A") far more often than an article at the end of a line.
    return word !== 'A' && CONTINUATION_WORDS[language].has(word.toLowerCase());
}

export function isParticle(word: string, language: Language): boolean {
    return PARTICLES[language].has(word);
}

const CAPITALIZED_FIRST_WORD = /^["'“‘„([]*(\p{Lu}\p{Ll}*)(?![\p{L}\d.-])/u;

/** Returns whether `text` starts with a capitalized word that would be in lower case inside a sentence. */
export function startsWithSentenceOpener(text: string, language: Language): boolean {
    const word = CAPITALIZED_FIRST_WORD.exec(text)?.[1];
    return word !== undefined && SENTENCE_OPENERS[language].has(word.toLowerCase());
}
