import type { Article } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import type { ByLanguage, Lexeme, Link, WordForm, WordPair } from './build-types';
import { dedupeBy } from './collections';
import { buildDutchParadigm } from './morphology/dutch-morphology';
import { buildEnglishParadigm } from './morphology/english-morphology';
import { indexKnownForms } from './morphology/paradigm';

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
export function linkLexemes(pairs: WordPair[], knownForms: ByLanguage<WordForm[]>): ByLanguage<Lexeme[]> {
    const findKnownForms = { en: indexKnownForms(knownForms.en), nl: indexKnownForms(knownForms.nl) };
    const englishHomographs = knownForms.en.filter(form => form.homograph);
    const pairsWithArticle = dedupeBy(
        pairs.filter(pair => pair.article),
        pair => pair.lemmas.nl,
    );
    const articles = new Map(pairsWithArticle.map(pair => [pair.lemmas.nl, pair.article]));
    const lexemes: ByLanguage<Map<string, Lexeme>> = { en: new Map(), nl: new Map() };

    function getLexeme({ lemmas, partOfSpeech }: WordPair, lang: Language, homograph?: string, article?: Article): Lexeme {
        const lemma = lemmas[lang];
        const key = `${lemma}\t${partOfSpeech}\t${homograph}`;
        let lexeme = lexemes[lang].get(key);
        if (!lexeme) {
            const buildParadigm = lang === 'en' ? buildEnglishParadigm : buildDutchParadigm;
            const paradigm = buildParadigm(lemma, partOfSpeech, (word, wordClass) => findKnownForms[lang](word, wordClass, homograph));
            lexeme = { lemma, partOfSpeech, article, paradigm, links: [] };
            lexemes[lang].set(key, lexeme);
        }
        return lexeme;
    }

    for (const pair of pairs) {
        const article = pair.partOfSpeech === 'noun' ? (pair.article ?? inferArticle(pair.lemmas.nl, articles)) : undefined;
        const { lemmas, partOfSpeech, weights, coreRanks, register } = pair;
        const homograph = englishHomographs.find(
            form => lemmas.en.split(' ')[0] === form.lemma && lemmas.nl.endsWith(form.homograph ?? ''),
        )?.homograph;
        const linkedLexemes = { en: getLexeme(pair, 'en', homograph), nl: getLexeme(pair, 'nl', article, article) };
        const link: Link = { lemmas, partOfSpeech, weights, coreRanks, register, lexemes: linkedLexemes, matchCount: 0, examples: [] };
        link.lexemes.en.links.push(link);
        link.lexemes.nl.links.push(link);
    }
    return { en: [...lexemes.en.values()], nl: [...lexemes.nl.values()] };
}
