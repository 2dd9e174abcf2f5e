import { joinAlternatives, replaceInContext, type MatchInContext } from '~/modules/translator/patterns';
import { NUMBER_VOCABULARY, parseCardinal } from './number-words';

const GRAMS_PER_OUNCE = 100;
const GRAMS_PER_POUND = 500;
/** Nobody orders more by the "ons" or "pond". Larger amounts are sterling or imperial pounds. */
const MAX_SHOP_QUANTITY = 12;

const CARDINAL = `(?:${NUMBER_VOCABULARY.nl.smallNumbers.slice(1, MAX_SHOP_QUANTITY + 1).join('|')}|één)`;
const QUANTITY = `(?:een )?hal(?:f|ve)|anderhal(?:f|ve)|per|${CARDINAL}(?: ?[eë]n ?(?:een ?)?hal(?:f|ve))?|\\d+(?:,\\d+)?`;
const UNIT_HINT = /ons|pond|kwartier|ton\b/i;
const MEASURE = new RegExp(`(?<![a-zà-ÿ\\d£]|\\d[.,/])(${QUANTITY}) ?(ons|pond|kwartier|ton)(jes?)?\\b`, 'gi');
/** Written like a clock time: "duurt 1u45". */
const DURATION = /\b((?:duurt|duurde|duren|reistijd:?) (?:\w+ )?)(\d\d?)(?:u| uur )([0-5]\d)\b(?! min)/gi;
const PLURAL_TIME_UNITS: Record<string, string> = { minuut: 'minuten', dag: 'dagen', week: 'weken', maand: 'maanden', jaar: 'jaar' };
/** "een week of drie" is an estimate, and "een week of drie dagen" a choice. */
const ESTIMATE = new RegExp(
    `\\b[Ee]en (${Object.keys(PLURAL_TIME_UNITS).join('|')}) of (?!een|twee)(${CARDINAL}|\\d+)\\b` +
        `(?! (?:uur|${Object.values(PLURAL_TIME_UNITS).join('|')}))`,
    'g',
);

const MONEY_CONTEXT = /\b(?:(?:ge)?kost|verdien|betaal|hypotheek|schuld|salaris|vraagprijs|waard\b)/i;
const STERLING_CONTEXT = /£|sterling|\b(?:Brits|Engels|Egyptisch)e? pond|Londen|Engeland|wissel|koers|biljet|briefje|\bcontant|\bboete/i;
const FOLLOWS_WEIGHT_CUE = /\b(?:weeg|weegt|wegen|woog|gewicht|doe \w*\s?maar|graag|mag ik)\b/i;
/** A weight is followed by its product, and a price by anything else. */
const PRECEDES_PRODUCT = new RegExp(
    `^ (?!${joinAlternatives(`
        per voor aan in op van bij met en of is was te om dat die maar meer minder extra terug nodig over
        betaald betalen gekost kosten waard lenen geleend verdiend gekregen gegeven geven gewonnen fooi korting entree`)}\\b)[a-zA-Z]`,
);
/** "ons" is the pronoun in "een ons onbekende man", "dat die twee ons helpen" and "om 8 ons huis", and an ounce after pounds. */
const FOLLOWS_PRONOUN_CUE = /\b(?:die|de|deze|jullie|alle|om|groep|dag|week|nummer|\d\d pond en|\w+ber) $/i;
const PRECEDES_PRONOUN_CUE = /^ (?:\w*bekend|vreemd|dierba|vertrouwd|toege|goed |niet |hebben|heeft)/i;

function parseQuantity(quantity: string): number {
    if (quantity === 'per' || quantity === 'anderhalf') {
        return quantity === 'per' ? 1 : 1.5;
    }
    if (quantity.endsWith('half')) {
        return (parseCardinal(quantity.replace(/ ?[eë]n ?(?:een ?)?half$/, ''), 'nl') ?? 0) + 0.5;
    }
    return parseCardinal(quantity, 'nl') ?? Number(quantity.replace(',', '.'));
}

function convertMeasure({ groups, before, after }: MatchInContext, sentence: string): string | undefined {
    const [quantityText = '', unit, diminutive] = groups.map(group => group?.toLowerCase());
    const quantity = parseQuantity(quantityText.replace(/halve$/, 'half'));
    if (unit === 'ton') {
        const isMoney =
            MONEY_CONTEXT.test(sentence) && quantityText !== 'per' && !FOLLOWS_WEIGHT_CUE.test(before) && !PRECEDES_PRODUCT.test(after);
        return isMoney && quantity < 10 ? `${Math.round(quantity * 100)}.000 euro` : undefined;
    }
    if (unit === 'kwartier') {
        return Number.isInteger(quantity) && quantity > 1 ? `${quantity * 15} minuten` : undefined;
    }
    const isWeight =
        !STERLING_CONTEXT.test(sentence) &&
        (PRECEDES_PRODUCT.test(after) || FOLLOWS_WEIGHT_CUE.test(before) || quantityText.endsWith('half'));
    const isOtherSense = unit === 'pond' ? !isWeight : FOLLOWS_PRONOUN_CUE.test(before) || PRECEDES_PRONOUN_CUE.test(after);
    if (quantity > MAX_SHOP_QUANTITY || (isOtherSense && !diminutive && quantityText !== 'per')) {
        return undefined;
    }
    const grams = Math.round(quantity * (unit === 'ons' ? GRAMS_PER_OUNCE : GRAMS_PER_POUND));
    const weight = grams < 1000 ? `${grams} gram` : `${String(grams / 1000).replace('.', ',')} kilo`;
    return quantityText === 'per' ? `per ${weight}` : weight;
}

/** Rewrites units that English lacks: an "ons" is 100 grams, a "pond" 500, a "ton" 100,000 euros, and "drie kwartier" 45 minutes. */
export function rewriteDutchUnits(sentence: string): string {
    const text = sentence
        .replace(DURATION, '$1$2 uur en $3 minuten')
        .replace(ESTIMATE, (_, unit: string, count: string) => `ongeveer ${count} ${PLURAL_TIME_UNITS[unit]}`);
    return UNIT_HINT.test(text) ? replaceInContext(text, MEASURE, match => convertMeasure(match, text)) : text;
}
