import type { Language } from '~/modules/language';
import { isAllCapitals } from '~/modules/translator/letter-case';
import { joinAlternatives, replaceInContext, type MatchInContext } from '~/modules/translator/patterns';
import { AMBIGUOUS_GIVEN_NAMES, GIVEN_NAMES } from './given-names';
import { DUTCH_NAME_LABEL, INITIALS, LETTER, NAME_WORD, SURNAME } from './name-patterns';
import type { ProtectSpan } from './span-table';
import { SURNAME_WITH_PARTICLE, SURNAME_WITHOUT_PARTICLE } from './surnames';

/** The first group of `pattern` is the text that introduces the name, possibly empty, and the second group is the name. */
interface NameRule {
    pattern: RegExp;
    isName?: (match: MatchInContext) => boolean;
}

/** `roles` are titles only directly before a capital: "dokter Vos", but not "de dokter van Jan". */
function createTitleRule(honorifics: string, roles: string): NameRule {
    const title = `(?:${joinAlternatives(honorifics)}|${joinAlternatives(roles)}(?= [A-Z]))`;
    const name = `${INITIALS}?${SURNAME}(?: (?!van |de )${SURNAME})?`;
    return { pattern: new RegExp(`\\b((?:${title} ){1,4})(?!${title}[ ,])(${name})`, 'g') };
}

const ENGLISH_TITLE_RULE = createTitleRule(
    String.raw`[Mm]rs?\.? [Mm]s\.? Mx\.? Mister Miss [Dd]r\.? Prof\.?`,
    'Professor Doctor Nurse Aunt Auntie Uncle Grandma Grandpa',
);
const DUTCH_TITLE_RULE = createTitleRule(
    String.raw`[Mm]eneer [Mm]ijnheer [Mm]evrouw (?<=e.)[Hh]eer [Dd]hr\.? [Mm]evr\.? [Mm]w\.? [Dd]rs?\. [Mm]r\. [Ii]r\. [Ii]ng\. [Pp]rof\. [Ff]am\.`,
    '[Dd]okter [Ff]amilie [Jj]uf [Jj]uffrouw [Mm]eester [Zz]uster [Oo][mp]a [Tt]ante [Oo]om [Bb]uur(?:man|vrouw)',
);
const LOWER_CASE_TITLE_RULE: NameRule = {
    pattern: /\b((?:mrs?|dhr|mevr)\.? )(?!(?:and|or|en|of) )((?:(?:van|de[nr]?) ){0,2}[a-zß-ÿ]{2,})(?![\w.])/g,
};
const ALL_CAPITALS_TITLE_RULE: NameRule = {
    pattern:
        /\b((?:MRS?|MS|DR|DHR|MEVR|MW|MENEER|MEVROUW|(?<=E )HEER)\.? )(?!(?:AND|OR|EN|OF) )((?:[A-Z]\. ?){0,5}(?:(?:VAN|DE[NR]?) ){0,2}[A-ZÀ-Þ'-]{2,})(?!\w)/g,
};

const ADDRESSEE_NOUN = joinAlternatives(`
    Klant Ouder Bewoner Gast Collega Relatie Lezer Lid Leden Buren Heer Meneer Mevrouw Mam Pap Oma Opa Schat Alle Vriend Famil Team Student`);
/** Dutch writes a common noun in lower case, so a capital after a greeting marks a name, the usual addressees aside. */
const DUTCH_GREETING_RULE: NameRule = { pattern: new RegExp(`^((?:Beste|Lieve|Hoi) )(?!${ADDRESSEE_NOUN})(${NAME_WORD})(?=[,!]$)`, 'g') };

const DUTCH_FIELD_RULE: NameRule = { pattern: new RegExp(`^(${DUTCH_NAME_LABEL}: )(${SURNAME}(?: ${SURNAME})?)$`, 'g') };
const DUTCH_BUSINESS = joinAlternatives('Bakkerij Slagerij Café Eetcafé Restaurant Brasserie Hotel Camping Apotheek Basisschool');
const DUTCH_BUSINESS_RULE: NameRule = {
    pattern: new RegExp(`\\b(${DUTCH_BUSINESS} )((?:De|Het|'t)(?: ${NAME_WORD}){1,2})`, 'g'),
};
const DUTCH_TWO_WORD_STREET_RULE: NameRule = {
    pattern: /\b()((?:Lange|Korte|Nieuwe|Oude|Grote|Kleine) (?:Gracht|Markt|Haven|Kade|Singel))\b/g,
};
/** A capital shows a surname after a particle ("De Vries") or inside a sentence ("Met Bakker"). "Bakker" alone may be the noun. */
const DUTCH_SURNAME_RULE: NameRule = {
    pattern: new RegExp(`\\b()(${SURNAME_WITH_PARTICLE}|${SURNAME_WITHOUT_PARTICLE})(?!${LETTER}|[ -][A-Z])`, 'g'),
    isName: ({ groups: [, name = ''], before }) => name.includes(' ') || (/[a-z] $/.test(before) && !/\b(?:de|onze) $/i.test(before)),
};

const ENGLISH_STREET_RULE: NameRule = {
    pattern: new RegExp(`([a-z\\d,] )(?=[A-Z])((?:${NAME_WORD} ){1,2}(?:Street|Road|Avenue|Lane|Crescent|Terrace|Boulevard))\\b`, 'g'),
};
const DUTCH_STREET_SUFFIX = joinAlternatives('straat laan weg plein gracht kade singel dijk steeg dreef');
const DUTCH_STREET_RULE: NameRule = {
    pattern: new RegExp(
        `\\b()((?:(?:Lange|Korte|Nieuwe|Oude|Grote|Kleine|Eerste|Tweede) )?[A-Z]${LETTER}{2,}${DUTCH_STREET_SUFFIX})\\b`,
        'g',
    ),
    // At the start of a clause, "Snelweg" is a common noun unless a house number follows.
    isName: ({ before, after }) => /[a-z,] $/.test(before) || /^ \d/.test(after),
};

const NAME_POSITION =
    /(?:^|\s)(?!(?:the|an?|your|my|this|de|het|een|uw|je|mijn|deze) $)(?:[a-z]+,?|Hi|Hey|Hello|Dear|Thanks,?|Hoi|Hallo|Beste|Lieve|Dag) $/;
const GIVEN_NAME = `(?:${[...GIVEN_NAMES, ...AMBIGUOUS_GIVEN_NAMES].join('|')})(?!${LETTER}|[.-]? ?\\d|-)`;
/** "van" may be a preposition ("Karin van Ziggo"), "de Grote" is an epithet, and "Jan" alone may be a month. */
const GIVEN_NAME_RULE: NameRule = {
    pattern: new RegExp(`\\b()(${GIVEN_NAME}(?: (?!van [A-Z]|de Grote)${SURNAME})?)`, 'g'),
    isName: ({ groups: [, name = ''], before }) => name !== 'Jan' && (GIVEN_NAMES.has(name.split(' ')[0]) || NAME_POSITION.test(before)),
};
const INITIALS_RULE: NameRule = {
    pattern: new RegExp(String.raw`\b(?<!\.)()(?!U\.[SKN]\.|V\.S\.|[BN]\.V\.|P\.[SO]\.|N\.B\.|[AP]\.M\.)(${INITIALS}${SURNAME})`, 'g'),
};

const NAME_RULES: Record<Language, NameRule[]> = {
    en: [ENGLISH_TITLE_RULE, LOWER_CASE_TITLE_RULE, ENGLISH_STREET_RULE, GIVEN_NAME_RULE, INITIALS_RULE],
    nl: [
        DUTCH_TITLE_RULE,
        DUTCH_GREETING_RULE,
        DUTCH_FIELD_RULE,
        LOWER_CASE_TITLE_RULE,
        DUTCH_BUSINESS_RULE,
        DUTCH_STREET_RULE,
        DUTCH_TWO_WORD_STREET_RULE,
        GIVEN_NAME_RULE,
        INITIALS_RULE,
        DUTCH_SURNAME_RULE,
    ],
};

/** Masks the names of people and streets, which the model would translate when they are also words ("Mrs. Long", "Anna Bakker"). */
export function protectNames(sentence: string, language: Language, protectSpan: ProtectSpan): string {
    let maskedText = sentence;
    for (const { pattern, isName } of isAllCapitals(sentence) ? [ALL_CAPITALS_TITLE_RULE] : NAME_RULES[language]) {
        maskedText = replaceInContext(maskedText, pattern, match => {
            const [introduction = '', name = ''] = match.groups;
            return isName?.(match) === false
                ? undefined
                : introduction + protectSpan({ translation: name, isVerbatim: true, inlineText: name });
        });
    }
    return maskedText;
}
