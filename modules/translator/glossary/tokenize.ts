import { createWordSet } from '~/modules/translator/word-set';
import { foldText } from '~/utils/fold-text';

export interface Token {
    start: number;
    end: number;
    text: string;
    /** `text` in lower case, without accents, apostrophes or parentheses. */
    key: string;
    /** Increases at each punctuation mark that delimits a clause. */
    clauseIndex: number;
    /**
     * An `adverb` can interrupt a pattern. A `courtesy` word can precede or follow a whole clause. A detached verb is not searched for
     * beyond a `conjunction`.
     */
    role: 'adverb' | 'courtesy' | 'conjunction' | 'other';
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

const ADVERBS = createWordSet(`
    al altijd dan dus echt eens eindelijk even gewoon helemaal maar nog nou nu ook toch weer wel
    absolutely completely finally just quite really totally
`);
const CONJUNCTIONS = createWordSet('en of want omdat doordat nadat voordat totdat zodat terwijl hoewel tenzij zodra');
const COURTESY_WORDS = createWordSet('a.u.b aub s.v.p svp alstublieft alsjeblieft graag hoor please');

function getRole(key: string): Token['role'] {
    if (ADVERBS.has(key)) {
        return 'adverb';
    }
    if (CONJUNCTIONS.has(key)) {
        return 'conjunction';
    }
    return COURTESY_WORDS.has(key) ? 'courtesy' : 'other';
}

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
        const key = getWordKey(word);
        tokens.push({ start, end: previousEnd, text: word, key, clauseIndex, role: getRole(key) });
    }
    return tokens;
}

/** Whether the clause has at most one courtesy word beyond the token at `index`, in the direction of `step`. */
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
