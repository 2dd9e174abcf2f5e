import type { Formality } from '~/modules/language';
import { matchLetterCase } from '~/modules/translator/letter-case';
import { createWordSet } from '~/modules/translator/word-set';

/** Stems whose second person adds a "t", which "je" drops when it follows the verb ("kom je") and "u" keeps ("komt u"). */
const REGULAR_STEMS = `
    bedoel begin begrijp bel bestel betaal blijf denk doe draag drink geef geloof gebruik haal help herinner herken hoef hoop hoor houd
    ken kies kijk kom kook koop krijg leef leer lees loop luister maak meen merk mis neem noem ontvang probeer raad reis rijd rook
    schrijf slaap snap speel spreek stuur verblijf verdien verkoop vertrek vind vlieg voel volg vraag werk woon word zeg zie zoek`;

/** The verb form before "u", by the form before "je". */
const FORMAL_VERBS = new Map([
    ...[...createWordSet(`${REGULAR_STEMS} ben heb kun wil zul`)].map(stem => [stem, `${stem}t`] as const),
    ...Object.entries({ ga: 'gaat', sta: 'staat', versta: 'verstaat', hou: 'houdt', rij: 'rijdt' }),
]);
const INFORMAL_VERBS = new Map([...[...FORMAL_VERBS].reverse().map(([informal, formal]) => [formal, informal] as const), ['heeft', 'heb']]);
/** At the start of a question, these endings identify a verb that is not listed: "accepteer", "levert". */
const UNLISTED_STEM = /^(?!wanneer|meneer|alweer|ongeveer)\p{L}{3,}eer$/u;
const UNLISTED_CONJUGATED_VERB = /^\p{L}{2,}(?:er|el|ur|[dfgkmpw])t$/u;
/** Verbs that are the same before "je" and "u". */
const INVARIANT_VERBS = createWordSet(
    'kan mag moet weet eet heet zit zou zal had was kon wilde moest mocht ging kwam deed zag wist dacht vond zei werd',
);

const VERB_AND_PRONOUN = /(?<![\p{L}'])(\p{L}+) (u|je|jij)(?![\p{L}-])/gu;
/** A subject just before the verb makes the pronoun after it an object: "ik bel u", "je kunt je aanmelden". */
const ENDS_WITH_SUBJECT = /\b(?:ik|je|jij|u) $/i;
/** "Ik dank u en wil u vragen" omits the second "ik". */
const ENDS_WITH_ELLIPTIC_SUBJECT = /\bik\b.*(?:\ben|\bmaar) $/i;
/** Imperatives and elliptic wishes, whose pronoun is an object: "Maak u geen zorgen", "Zie u morgen". */
const IMPERATIVE_STEMS = createWordSet('maak voel zie spreek houd hou geef vraag');
const SECOND_PERSON_ONLY_VERBS = createWordSet('bent hebt kunt wilt zult');
const QUESTION_START = /(?:^|[,:"] ?|\b(?:wat|waar\w*|wanneer|hoe\w*|hoe \w+|welke? \w+|dus|en|maar|of) )$/i;
/** "je" before one of these words is not a possessive. */
const STARTS_WITH_NON_NOUN =
    /^(?:$|[^\p{L}\d ]| (?:de|het|een|dit|dat|deze|die|er|hier|daar|me|mij|ons|hem|haar|ze|je|jouw|mijn|zich|al|ook|nog|niet|geen|wel|nu|ooit|iets|wat|van|met|in|op|naar|aan|voor|bij|om|over|uit|te|graag|even|misschien|vaak|veel|echt|dan|zo|Engels|Nederlands)(?!\p{L}))/u;

export function isFiniteVerb(word: string): boolean {
    return FORMAL_VERBS.has(word) || INFORMAL_VERBS.has(word) || INVARIANT_VERBS.has(word);
}

export function startsWithNonNoun(text: string): boolean {
    return STARTS_WITH_NON_NOUN.test(text);
}

function getAgreeingVerb(verb: string, pronoun: string, before: string, after: string): string | undefined {
    if (ENDS_WITH_SUBJECT.test(before)) {
        return undefined;
    }
    const isQuestion = after.includes('?');
    const opensQuestion = isQuestion && QUESTION_START.test(before);
    if (pronoun === 'u') {
        const isImperative = IMPERATIVE_STEMS.has(verb) && /(?:^|, )$/.test(before);
        // "wil" is also the third person: "De dokter wil u spreken".
        const mayBeThirdPerson = verb === 'wil' && !opensQuestion;
        if (mayBeThirdPerson || (!isQuestion && (isImperative || ENDS_WITH_ELLIPTIC_SUBJECT.test(before)))) {
            return undefined;
        }
        return FORMAL_VERBS.get(verb) ?? (opensQuestion && UNLISTED_STEM.test(verb) ? `${verb}t` : undefined);
    }
    // A verb in "t" may also have a third-person subject: "Heeft je moeder gebeld?", "Dat helpt je niet".
    if (opensQuestion && startsWithNonNoun(after)) {
        return INFORMAL_VERBS.get(verb) ?? (UNLISTED_CONJUGATED_VERB.test(verb) ? verb.slice(0, -1) : undefined);
    }
    return pronoun === 'jij' || SECOND_PERSON_ONLY_VERBS.has(verb) ? INFORMAL_VERBS.get(verb) : undefined;
}

/** Corrects verbs that are conjugated for the other form of address: "Kun u", "Wilt je", "je heeft". */
export function correctVerbAgreement(dutchText: string, formality: Formality): string {
    const correctedText = dutchText.replace(VERB_AND_PRONOUN, (phrase: string, verb: string, pronoun: string, index: number) => {
        const agreeingVerb = getAgreeingVerb(
            verb.toLowerCase(),
            pronoun,
            dutchText.slice(0, index),
            dutchText.slice(index + phrase.length),
        );
        return agreeingVerb === undefined ? phrase : `${matchLetterCase(verb, agreeingVerb)} ${pronoun}`;
    });
    return formality === 'informal'
        ? correctedText.replace(/((?:^|, |\b(?:en|maar|want|dus) )j(?:e|ij)) heeft\b/gi, '$1 hebt')
        : correctedText;
}
