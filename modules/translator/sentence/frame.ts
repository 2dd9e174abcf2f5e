import type { Language } from '~/modules/language';
import { rewriteClockTimes } from '~/modules/translator/numbers/clock-times';
import { convertSeparators } from '~/modules/translator/numbers/separators';
import { joinAlternatives } from '~/modules/translator/patterns';
import { trimRange } from '~/modules/translator/segmentation/text-range';

/** A sentence as the part to translate, and the final text before and after it. */
export interface FramedSentence {
    prefix: string;
    body: string;
    suffix: string;
}

const MAX_FRAME_DEPTH = 4;
const CLOSING_MARKS: Record<string, string> = { '"': '"', "'": "'", '(': ')', '[': ']', '«': '»', '*': '*', _: '_', '~': '~' };
/** Apostrophes that are not quotes: "don't", "'s avonds", "'90". */
const APOSTROPHE = /(?<=\w)'(?=\w)|(?<!\w)'(?=[stnk][ -]|\d\d\b)/g;
const UNOPENED_QUOTE = /^[^"]*[.!?]"$|^[^']*[.!?]'$/;

const TRAILING_PRICE = /(?: [-–])? (?:[€$£] ?\d+(?:[.,]\d+)*|\d+[.,]\d\d?(?: ?€)?)$/;
/** A price after a number or one of these words is part of the sentence. */
const GOVERNS_PRICE = new RegExp(
    `\\d$|\\b${joinAlternatives(`
        is are was costs? of for from to at only pay paid owe me you and about
        zijn kost kosten bedraagt van voor vanaf v\\.a\\. tot om slechts dan je u en nog`)}$`,
    'i',
);
/** A text with a subject is a sentence and not a line of a price list. */
const HAS_SUBJECT = /\b(?:I|you|we|he|she|it|they|that|ik|je|jij|u|wij|hij|zij|ze|dat)\b/i;

/** Returns how many characters at the start and at the end of `sentence` are marks that enclose it or a longer passage. */
function measureEnclosingMarks(sentence: string): [prefixLength: number, suffixLength: number] {
    const marks = sentence.includes("'") ? sentence.replace(APOSTROPHE, ' ') : sentence;
    const closingMark = CLOSING_MARKS[marks[0]];
    if (closingMark === undefined || marks.length <= 2) {
        return [0, /["']$/.test(marks) && UNOPENED_QUOTE.test(marks) ? 1 : 0];
    }
    if (!marks.includes(closingMark, 1)) {
        return [1, 0];
    }
    return marks.endsWith(closingMark) && !marks.slice(2, -2).includes(closingMark) ? [1, 1] : [0, 0];
}

function splitTrailingPrice(sentence: string, source: Language): Omit<FramedSentence, 'prefix'> {
    const price = /[\d€]$/.test(sentence) ? TRAILING_PRICE.exec(sentence) : null;
    const body = sentence.slice(0, price?.index);
    if (!price || GOVERNS_PRICE.test(body) || HAS_SUBJECT.test(body) || !rewriteClockTimes(sentence, source).endsWith(price[0])) {
        return { body: sentence, suffix: '' };
    }
    return { body, suffix: convertSeparators(sentence, source).slice(price.index) };
}

/** Separates the quotes, brackets or emphasis marks around `sentence`, and the price at the end of a menu line. */
export function splitFrame(sentence: string, source: Language): FramedSentence {
    let start = 0;
    let end = sentence.length;
    for (let depth = 0; depth < MAX_FRAME_DEPTH; depth++) {
        const [prefixLength, suffixLength] = measureEnclosingMarks(sentence.slice(start, end));
        if (prefixLength + suffixLength === 0) {
            break;
        }
        ({ start, end } = trimRange(sentence, start + prefixLength, end - suffixLength));
    }
    const { body, suffix } = splitTrailingPrice(sentence.slice(start, end), source);
    return { prefix: sentence.slice(0, start), body, suffix: suffix + sentence.slice(end) };
}
