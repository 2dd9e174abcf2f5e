import { foldText } from '~/utils/fold-text';

export interface Token {
    start: number;
    end: number;
    text: string;
    /** `text` in lower case, without accents, apostrophes or parentheses. */
    key: string;
    /** Increases at each punctuation mark that delimits a clause. */
    clauseIndex: number;
}

const DOTTED_ABBREVIATION = /(?:\p{L}[./])+\p{L}(?![\p{L}\p{N}'’])/u;
const NUMBER = /\d+(?:[.,:]\d+)+/u;
const CLITIC = /['’‘][kmnst](?![\p{L}\p{N}])/u;
/** Includes an affix in parentheses, as in "(brom)fietsers" and "bewoner(s)". */
const WORD = /(?:\(\p{L}{1,5}\))?[\p{L}\p{N}\p{M}]+(?:['’‘`´]\p{L}+|\(\p{Ll}{1,3}\))*/u;
const TOKEN_PATTERN = new RegExp([DOTTED_ABBREVIATION, NUMBER, CLITIC, WORD].map(pattern => pattern.source).join('|'), 'gu');
/** A single period inside a sentence ends an abbreviation, so it is not a delimiter. */
const CLAUSE_DELIMITER = /[,;:!?…()[\]"“”|•–—\n]|\s[-/]\s|\.\./;
const ASCII_WORD = /^[a-z0-9]+$/i;
const IGNORED_MARKS = /['’‘`´()]/g;

export function getWordKey(word: string): string {
    return ASCII_WORD.test(word) ? word.toLowerCase() : foldText(word.replace(IGNORED_MARKS, ''));
}

export function tokenizeText(text: string): Token[] {
    const tokens: Token[] = [];
    let clauseIndex = 0;
    let previousEnd = 0;
    for (const { 0: word, index: start } of text.matchAll(TOKEN_PATTERN)) {
        const separator = text.slice(previousEnd, start);
        if (separator !== ' ' && CLAUSE_DELIMITER.test(separator)) {
            clauseIndex++;
        }
        previousEnd = start + word.length;
        tokens.push({ start, end: previousEnd, text: word, key: getWordKey(word), clauseIndex });
    }
    return tokens;
}
