import { foldText } from '~/utils/fold-text';

/**
 * An `adverb` can interrupt a pattern. A `courtesy` word can precede or follow a whole clause or segment. A detached verb is not searched
 * for beyond a `conjunction`.
 */
type Role = 'adverb' | 'courtesy' | 'conjunction';

export interface Token {
    start: number;
    end: number;
    text: string;
    /** `text` in lower case, without accents, apostrophes or parentheses. */
    key: string;
    /** Increases at each punctuation mark that delimits a clause. */
    clauseIndex: number;
    role: Role | undefined;
}

export interface TokenizedSentence {
    text: string;
    tokens: Token[];
}

const DOTTED_ABBREVIATION = /(?:[a-zA-Z][./])+[a-zA-Z](?![\p{L}\p{N}'’])/u;
const NUMBER = /\d+(?:[.,:]\d+)+/u;
const CLITIC = /['’‘][kmnst](?![\p{L}\p{N}])/u;
/** Includes an affix in parentheses, as in "(brom)fietsers" and "bewoner(s)". */
const WORD = /(?:\(\p{L}{1,5}\))?[\p{L}\p{N}\p{M}]+(?:['’‘`´]\p{L}+|\(\p{Ll}{1,3}\))*/u;
const TOKEN_PATTERN = new RegExp([DOTTED_ABBREVIATION, NUMBER, CLITIC, WORD].map(pattern => pattern.source).join('|'), 'gu');
/** A single period inside a sentence ends an abbreviation, so it is not a delimiter. */
const CLAUSE_DELIMITER = /[,;:!?…()[\]"“”|•–—\n]|\s[-/]\s|\.\./;
const NON_ASCII_WORD = /[^a-zA-Z0-9]/;
const IGNORED_MARKS = /['’‘`´()]/g;

function assignRole(role: Role, keys: string): [string, Role][] {
    return keys.split(' ').map(key => [key, role]);
}

const ROLES = new Map([
    ...assignRole('adverb', 'al altijd dan dus echt eens eindelijk even gewoon helemaal maar nog nou nu ook toch weer wel'),
    ...assignRole('adverb', 'absolutely completely finally just quite really totally'),
    ...assignRole('courtesy', 'a.u.b aub s.v.p svp alstublieft alsjeblieft graag please'),
    ...assignRole('conjunction', 'en of want omdat doordat nadat voordat totdat zodat terwijl hoewel tenzij zodra'),
]);

export function getWordKey(word: string): string {
    return NON_ASCII_WORD.test(word) ? foldText(word.replace(IGNORED_MARKS, '')) : word.toLowerCase();
}

export function tokenizeText(text: string): Token[] {
    const tokens: Token[] = [];
    let clauseIndex = 0;
    let end = 0;
    for (const match of text.matchAll(TOKEN_PATTERN)) {
        const separator = text.slice(end, match.index);
        if (separator !== ' ' && CLAUSE_DELIMITER.test(separator)) {
            clauseIndex++;
        }
        end = match.index + match[0].length;
        const key = getWordKey(match[0]);
        tokens.push({ start: match.index, end, text: match[0], key, clauseIndex, role: ROLES.get(key) });
    }
    return tokens;
}

/** Whether the clause has nothing but one courtesy word beyond the token at `index`, in the direction of `step`. */
function isAtClauseEdge(tokens: Token[], index: number, step: 1 | -1): boolean {
    const neighbor: Token | undefined = tokens[index + step];
    if (neighbor?.clauseIndex !== tokens[index].clauseIndex) {
        return true;
    }
    return neighbor.role === 'courtesy' && tokens[index + 2 * step]?.clauseIndex !== neighbor.clauseIndex;
}

export function startsClause(tokens: Token[], index: number): boolean {
    return isAtClauseEdge(tokens, index, -1);
}

export function endsClause(tokens: Token[], index: number): boolean {
    return isAtClauseEdge(tokens, index, 1);
}
