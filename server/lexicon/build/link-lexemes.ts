import type { Article } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import type { ByLanguage, Lexeme, Link, WordPair } from './build-types';
import { dedupeBy } from './collections';
import { buildDutchParadigm } from './morphology/dutch-morphology';
import { buildEnglishParadigm } from './morphology/english-morphology';
import type { FindKnownForms } from './morphology/paradigm';

const MIN_HEAD_LENGTH = 4;
const COMMON_GENDER_SUFFIX = /...(?:ing|heid|teit|tie|aar|ster|ist|erij)$/;
const NEUTER_SUFFIX = /..(?:[tpsk]je|isme|ment|sel)$/;

/** For a noun whose source gives no gender: that of its other senses, of its suffix, or of its last constituent. */
function inferArticle(lemma: string, articles: Map<string, Article | undefined>): Article | undefined {
    if (articles.has(lemma) || lemma.includes(' ')) {
        return articles.get(lemma);
    }
    for (let offset = 3; offset <= lemma.length - MIN_HEAD_LENGTH && !COMMON_GENDER_SUFFIX.test(lemma); offset++) {
        const article = articles.get(lemma.slice(offset));
        if (article) {
            return article;
        }
    }
    if (COMMON_GENDER_SUFFIX.test(lemma)) {
        return 'de';
    }
    return NEUTER_SUFFIX.test(lemma) ? 'het' : undefined;
}

/** Creates the lexemes of both languages, connected by one link for each of `pairs`. */
export function linkLexemes(pairs: WordPair[], findKnownForms: ByLanguage<FindKnownForms>): ByLanguage<Lexeme[]> {
    const pairsWithArticle = dedupeBy(
        pairs.filter(pair => pair.article),
        pair => pair.lemmas.nl,
    );
    const articles = new Map(pairsWithArticle.map(pair => [pair.lemmas.nl, pair.article]));
    const lexemes: ByLanguage<Map<string, Lexeme>> = { en: new Map(), nl: new Map() };

    function getLexeme({ lemmas, partOfSpeech }: WordPair, lang: Language, article?: Article): Lexeme {
        const lemma = lemmas[lang];
        const key = `${lemma}\t${partOfSpeech}\t${article}`;
        let lexeme = lexemes[lang].get(key);
        if (!lexeme) {
            const buildParadigm = lang === 'en' ? buildEnglishParadigm : buildDutchParadigm;
            lexeme = {
                lemma,
                partOfSpeech,
                article,
                paradigm: buildParadigm(lemma, partOfSpeech, findKnownForms[lang], article),
                links: [],
            };
            lexemes[lang].set(key, lexeme);
        }
        return lexeme;
    }

    for (const pair of pairs) {
        const article = pair.partOfSpeech === 'noun' ? (pair.article ?? inferArticle(pair.lemmas.nl, articles)) : undefined;
        const link: Link = {
            ...pair,
            lexemes: { en: getLexeme(pair, 'en'), nl: getLexeme(pair, 'nl', article) },
            matchCount: 0,
            examples: [],
        };
        link.lexemes.en.links.push(link);
        link.lexemes.nl.links.push(link);
    }
    return { en: [...lexemes.en.values()], nl: [...lexemes.nl.values()] };
}
