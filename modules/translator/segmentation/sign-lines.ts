import type { Language } from '~/modules/language';
import { isGlossaryPhrase } from '~/modules/translator/glossary/glossary';
import { getInitialCase, isAllCapitals } from '~/modules/translator/letter-case';
import { createWordSet } from '~/modules/translator/word-set';
import type { Line } from './lines';

const MAX_SIGN_LINE_COUNT = 5;
const SIGN_LINE = /^[\p{L}' -]{1,28}[.!]?$/u;

/** Words that do not end a notice. */
const OPEN_LAST_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('not do is are be will must please keep'),
    nl: createWordSet('geen niet alleen uitsluitend voor is zijn'),
};
/** Words that do not start a notice: prepositions, auxiliaries, and the verbs that Dutch puts last. */
const LINKING_FIRST_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('of off on in to for at beyond is are will must only allowed permitted prohibited required'),
    nl: createWordSet(`
        aan op tegen voor te is zijn wordt worden toegestaan verplicht plaatsen stallen zetten houden laten betreden gebruiken`),
};

/** Returns whether `lines` are few, short and without punctuation, and either in capitals or with a capital on the first line only. */
export function isSign(lines: Line[]): boolean {
    return (
        lines.length <= MAX_SIGN_LINE_COUNT &&
        lines.every(({ content }) => SIGN_LINE.test(content)) &&
        (lines.every(({ content }) => isAllCapitals(content)) ||
            lines.every(({ content }, index) => getInitialCase(content) === (index === 0 ? 'upper' : 'lower')))
    );
}

/** Returns whether `next` belongs to the same notice as the `line` above it: "NO" and "ENTRY", but not "NO ENTRY" and "STAFF ONLY". */
export function continuesNotice(line: string, next: string, language: Language): boolean {
    const lastWord = line.slice(line.lastIndexOf(' ') + 1).toLowerCase();
    const nextWord = next.split(' ', 1)[0].toLowerCase();
    return (
        OPEN_LAST_WORDS[language].has(lastWord) ||
        isGlossaryPhrase(`${line} ${next}`, language) ||
        (LINKING_FIRST_WORDS[language].has(nextWord) && !isGlossaryPhrase(next, language))
    );
}
