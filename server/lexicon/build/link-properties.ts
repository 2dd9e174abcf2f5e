import type { Language } from '~/modules/language';
import type { Lexeme, Link } from './build-types';
import { sumBy } from './collections';

/** Nouns and verbs have their own grammar. The sources disagree about the other parts of speech, so those are one class. */
export function getWordClass({ partOfSpeech }: Link): 'noun' | 'verb' | 'other' {
    if (partOfSpeech === 'noun' || partOfSpeech === 'name') {
        return 'noun';
    }
    return partOfSpeech === 'verb' ? 'verb' : 'other';
}

/** Whether `link` changes a name that can also stay as it is: the saint "Maria" is "Mary", but a neighbor is not. */
export function isRenaming({ partOfSpeech, lemmas, lexemes, coreRanks }: Link): boolean {
    return (
        partOfSpeech === 'name' &&
        !coreRanks &&
        lemmas.en !== lemmas.nl &&
        [...lexemes.en.links, ...lexemes.nl.links].some(link => link.lemmas.en === link.lemmas.nl)
    );
}

/** Of the corpus matches of the lemma in `lang`, returns the share that `link` has. */
export function getTranslationShare(link: Link, lang: Language): number {
    return link.matchCount / sumBy(link.lexemes[lang].links, other => other.matchCount);
}

export function isCoreLexeme({ links }: Lexeme): boolean {
    return links.some(link => link.coreRanks);
}
