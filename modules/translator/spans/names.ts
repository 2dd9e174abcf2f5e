import type { Language } from '~/modules/language';
import { isAllCapitals } from '~/modules/translator/letter-case';
import { joinAlternatives } from '~/modules/translator/patterns';
import { AMBIGUOUS_GIVEN_NAMES, GIVEN_NAMES } from './given-names';
import type { ProtectSpan } from './span-table';

// Explicit Latin ranges: these patterns run on every sentence, and are several times slower with Unicode properties.
const CAPITAL = '[A-ZÀ-ÞĀ-ž]';
const LETTER = '[a-zA-ZÀ-ž]';
const NAME_WORD = `(?:O'|IJ|${CAPITAL})${LETTER}*[a-zß-ž](?!${LETTER}|\\d)`;
const PARTICLES = "(?:(?:[Vv]an|[Dd]e[nr]?|[Tt]e[nr]|(?<=[Vv]an )het|'t|von|el|al) ){0,2}";
const SURNAME = `${PARTICLES}${NAME_WORD}(?:-${PARTICLES}${NAME_WORD})?`;
const INITIALS = '(?:(?:[A-Z]|Th|Chr|IJ)\\. ?){1,5}';

const TITLES: Record<Language, string> = {
    en: joinAlternatives(
        '[Mm]rs?\\.? [Mm]s\\.? Mx\\.? Mister Miss(?!.You) [Dd]r\\.? Prof\\.? Professor Doctor Nurse Aunt Auntie Uncle Grandma Grandpa',
    ),
    nl: joinAlternatives(`
        [Mm]eneer [Mm]ijnheer [Mm]evrouw (?<=e.)[Hh]eer [Dd]hr\\.? [Mm]evr\\.? [Mm]w\\.? [Dd]okter [Dd]rs?\\. [Mm]r\\. [Ii]r\\. [Ii]ng\\.
        [Pp]rof\\. [Ff]amilie(?!.van.[A-Z]) [Ff]am\\. [Jj]uf [Jj]uffrouw [Mm]eester [Zz]uster [Oo][mp]a [Tt]ante [Oo]om [Bb]uur(?:man|vrouw)`),
};
const STREETS: Record<Language, string> = {
    en: `(?<=[a-z\\d,] )(?:${NAME_WORD} ){1,2}${joinAlternatives('Street Road Avenue Lane Crescent Terrace Boulevard')}\\b`,
    nl: `(?:(?:Lange|Korte|Nieuwe|Oude|Grote|Kleine|Eerste|Tweede) )?[A-Z]${LETTER}{2,}${joinAlternatives('straat laan weg plein gracht kade singel dijk steeg dreef')}\\b`,
};

function compileNamePatterns(language: Language): { titledName: RegExp; street: RegExp } {
    const title = TITLES[language];
    return {
        titledName: new RegExp(`\\b((?:${title} ){1,4})(?!${title}[ ,])((?:${INITIALS})?${SURNAME}(?: (?!van |de )${SURNAME})?)`, 'g'),
        street: new RegExp(STREETS[language], 'g'),
    };
}

const NAME_PATTERNS = { en: compileNamePatterns('en'), nl: compileNamePatterns('nl') };
const TITLED_NAME_IN_CAPITALS =
    /\b((?:MRS?|MS|DR|DHR|MEVR|MW|MENEER|MEVROUW|E HEER)\.? )(?!OF |EN )((?:[A-Z]\. ?)*(?:(?:VAN|DE[NR]?) ){0,2}[A-ZÀ-Þ'-]{2,})(?!\d)/g;
const TITLED_NAME_IN_LOWER_CASE = /\b((?:mrs?|dhr|mevr)\.? )(?!(?:and|or|en|of) )((?:(?:van|de[nr]?) ){0,2}[a-zß-ÿ]{2,})(?![\w.])/g;
/** Dutch writes a common noun after a greeting in lower case, apart from the listed ones. */
const GREETED_NAME = new RegExp(
    `^((?:Beste|Lieve|Hoi) )(?!${joinAlternatives('Klant Ouder Bewoner Gast Collega Relatie Lezer Lid Leden Buren Heer Meneer Mevrouw Mam Pap Oma Opa Schat Alle Vriend Famil Team Student')})(${NAME_WORD})(?=[,!]$)`,
    'g',
);
const NAME_WITH_INITIALS = new RegExp(
    `(?<![\\w.])(?!U\\.[SKN]\\.|V\\.S\\.|[BN]\\.V\\.|P\\.[SO]\\.|N\\.B\\.|[AP]\\.M\\.)${INITIALS}${SURNAME}`,
    'g',
);
const FULL_NAME = new RegExp(
    `\\b(${[...GIVEN_NAMES, ...AMBIGUOUS_GIVEN_NAMES].join('|')})(?!${LETTER}|[.-]? ?\\d|-)( (?!de Grote)${SURNAME})?`,
    'g',
);
const NAME_POSITION =
    /(?:^|\s)(?!(?:the|an?|your|my|this|de|het|een|uw|je|mijn|deze) $)(?:[a-z]+,?|Hi|Hey|Hello|Dear|Thanks,?|Hoi|Hallo|Beste|Lieve|Dag) $/;

/** Masks the names of people and streets, which the model would translate when they are also words ("Mrs. Long", "Anna Bakker"). */
export function protectNames(sentence: string, language: Language, protectSpan: ProtectSpan): string {
    const protectName = (name: string): string => protectSpan({ translation: name, isVerbatim: true, inlineText: name });
    const protectTitledName = (_: string, title: string, name: string): string => title + protectName(name);
    if (isAllCapitals(sentence)) {
        return sentence.replace(TITLED_NAME_IN_CAPITALS, protectTitledName);
    }
    const { titledName, street } = NAME_PATTERNS[language];
    return sentence
        .replace(titledName, protectTitledName)
        .replace(GREETED_NAME, protectTitledName)
        .replace(TITLED_NAME_IN_LOWER_CASE, protectTitledName)
        .replace(street, (name: string, index: number, text: string) => {
            // At the start of a sentence, "Snelweg" is a common noun unless a house number follows.
            const isProperName = index > 0 || /^ \d/.test(text.slice(name.length));
            return isProperName ? protectName(name) : name;
        })
        .replace(FULL_NAME, (name: string, givenName: string, _surname: string, index: number, text: string) =>
            GIVEN_NAMES.has(givenName) || NAME_POSITION.test(text.slice(0, index)) ? protectName(name) : name,
        )
        .replace(NAME_WITH_INITIALS, protectName);
}

const NAME_LINE = new RegExp(`^(?:${NAME_WORD} (?:(?:en|and|&) )?){0,3}(?:${INITIALS})?${SURNAME}$`);
const STREET_LINE = new RegExp(`^(?:\\d+[a-zA-Z]? )?(?:${PARTICLES}${NAME_WORD}\\.? ?){1,4}(?:\\d+ ?[\\w-]{0,5})?,?$`);
const POSTCODE_LINE = /^\d{4} ?[A-Z]{2},? +['A-Z]|^\d{4} [A-Z][a-z]+$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$|\b[A-Z]{2} \d{5}$/;
const CLOSING_LINE = /\b(?:groet(?:en|jes)?|hoogachtend|liefs|mvg|regards|sincerely|faithfully|wishes),?$|^(?:cheers|thanks|best|love),$/i;
const POST_OFFICE_BOX = /^(?:Postbus|Antwoordnummer) /;

/** Returns whether `line` is a signature or a street address, which its neighbors in a letter show. */
export function isNameLine(line: string, previousLine = '', nextLine = ''): boolean {
    const isSignature =
        NAME_LINE.test(line) && CLOSING_LINE.test(previousLine) && !/^(?:The|De|Het|Your|Uw|Team|Gemeente|Afdeling) /.test(line);
    return isSignature || (STREET_LINE.test(line) && /\d/.test(line) && POSTCODE_LINE.test(nextLine) && !POST_OFFICE_BOX.test(line));
}
