import type { Language } from '~/modules/language';
import { joinAlternatives, replaceInContext } from '~/modules/translator/patterns';

const SEPARATED_NUMBER = /(\d+(?:[.,]\d+)+)/g;
const NUMBER = /\d+(?:[.,]\d+)*/g;
const HAS_SEPARATOR = /\d[.,]\d/;

/** A number that is well-formed in the language. Dates, versions and most codes are not. */
const QUANTITY_FORMATS: Record<Language, RegExp> = {
    en: /^(?:[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?|(?:0|[1-9]\d*)\.\d+)$/,
    nl: /^(?:[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?|\d+,\d+)$/,
};
const FOLLOWS_IDENTIFIER_LABEL = new RegExp(
    `\\b${joinAlternatives(`
        version versie v release update build firmware ios android windows macos ubuntu linux chrome firefox php python java bluetooth usb hdmi web
        section chapter article art paragraph clause rule figure fig table step exercise question lesson item room gate
        artikel hoofdstuk paragraaf kamer lokaal \\w*nummer \\w*kenmerk \\w*code referentie reference ref number nr no bsn kvk ip ip-adres`)}[.:]? ?(?:is )?$|[§#] ?$`,
    'i',
);
const PRECEDES_UNIT =
    /^ ?(?:%|€|(?:[kcm]?m|[km]?g|[mcd]?l|[kmgt]b|euros?|dollars?|pounds?|million|billion|met(?:er|re)s?|times|hours|miles)\b)/i;
const IP_ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]\d?)(?:\.|$)){4}$/;

/** Returns `text` with the decimal and thousands separators of its quantities swapped. Versions, dates and codes are unchanged. */
export function convertSeparators(text: string, source: Language): string {
    return replaceInContext(text, SEPARATED_NUMBER, ({ groups: [number = ''], before, after }) => {
        const isCodePart = /[A-Za-z\d][/_]$|[A-Z]-?$/.test(before) || /^[a-fn]\b/.test(after);
        const isIdentifier =
            IP_ADDRESS.test(number) || ((isCodePart || FOLLOWS_IDENTIFIER_LABEL.test(before)) && !PRECEDES_UNIT.test(after));
        const isQuantity = QUANTITY_FORMATS[source].test(number) && !(isIdentifier && !number.includes(','));
        return isQuantity ? number.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.')) : undefined;
    });
}

export function removeSeparators(number: string): string {
    return number.replace(/[.,]/g, '');
}

/** Gives each number of `translation` the right separators. The model converts some, copies others, and changes some codes. */
export function correctSeparators(sourceText: string, translation: string, source: Language): string {
    if (!HAS_SEPARATOR.test(sourceText)) {
        return translation;
    }
    const expectedNumbers: string[] = convertSeparators(sourceText, source).match(NUMBER) ?? [];
    return translation.replace(NUMBER, number => {
        const isPlainCopy = !HAS_SEPARATOR.test(number) && expectedNumbers.includes(number);
        const index = expectedNumbers.findIndex(
            expected => (isPlainCopy ? expected : removeSeparators(expected)) === removeSeparators(number),
        );
        return index === -1 ? number : expectedNumbers.splice(index, 1)[0];
    });
}
