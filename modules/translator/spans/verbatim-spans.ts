import { EMOJI_RUN } from '~/modules/translator/emoji';
import { joinAlternatives } from '~/modules/translator/patterns';
import type { ProtectSpan } from './span-table';

const SUFFIX = joinAlternatives('nl be com org net eu info io app dev gov edu uk de fr pdf docx? xlsx? jpe?g png txt zip csv html');
const URL_PATH = String.raw`(?:[^\s<>"()]|\([^\s()]*\))*(?<![.,;:!?'\]])`;
const WEB_ADDRESS = String.raw`(?:[a-zA-Z]{3,5}://|www\.|WWW\.)${URL_PATH}`;
const EMAIL_ADDRESS = String.raw`[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+`;
const DOMAIN_OR_FILE_NAME = String.raw`(?:[\p{L}\d_-]{2,63}\.){1,5}(?:${SUFFIX}|NL|COM)(?![\p{L}\d])(?:/${URL_PATH})?`;
const HANDLE_OR_HASHTAG = String.raw`[@#]\p{L}[\p{L}\d_]*`;
const SOURCE_CODE = String.raw`\x60[^\x60]+\x60|\{{1,2}\w+\}{1,2}|\p{L}+(?:_[\p{L}\d]+)+`;
const IBAN = String.raw`[A-Z]{2}\d\d ?[A-Z\d]{4}(?: ?\d{4}){2,6}(?: ?\d{1,3}(?!\d))?`;
const PHONE_NUMBER = String.raw`(?:\+\d|\(\d{3,4}\)|0(?!\d[-.]\d\d[-.]\d))(?:[ -]?(?:\(0\) ?)?\d){7,13}(?![.,:]?\d)`;
const FEET_AND_INCHES = String.raw`\d' ?\d\d?"`;
const ADDRESS_KINDS = [
    WEB_ADDRESS,
    EMAIL_ADDRESS,
    DOMAIN_OR_FILE_NAME,
    HANDLE_OR_HASHTAG,
    SOURCE_CODE,
    IBAN,
    PHONE_NUMBER,
    FEET_AND_INCHES,
];

/** Each hint is a cheap test that spares most sentences the full pattern. */
const ADDRESS_HINT = /[@#_`{]|\.[a-zA-Z]{2}|:\/|\d[\d ()-]{7}|\d'/;
const ADDRESS = new RegExp(String.raw`(?<![\p{L}\d]|\d[.,:/-])(?:${ADDRESS_KINDS.join('|')})(?!\d)`, 'gu');
const OVERLONG_WORDS = /(?<![^\s,;])[^\s,;]{64,}/g;

/** Characters that the tokenizer's NFKC normalization would alter ("²", "½", "™"), and scripts that the model only knows as bytes. */
const UNSUPPORTED_CHARACTER = String.raw`[ª²³µ¹º¼-¾\u0250-\u1DFF\u1F00-\u1FFF\u2032-\u209F\u2100-\u218F\u2200-\u{10FFFF}]`;
const UNSUPPORTED_HINT = /[^ -©«°»À-ɏ€–—…]/;
const UNSUPPORTED_WORD = new RegExp(
    String.raw`(?<![a-zA-ZÀ-ɏ\d])(?:\d+[.,])*[a-zA-ZÀ-ɏ\d]*${UNSUPPORTED_CHARACTER}(?:[a-zA-ZÀ-ɏ\d]| ?${UNSUPPORTED_CHARACTER})*`,
    'gu',
);
const EMOJI = new RegExp(EMOJI_RUN, 'gu');
const WORD_CHARACTER = /[\p{L}\d]/u;

/** Masks what must come through unchanged: addresses, account and phone numbers, emoji, and characters that the model would alter. */
export function protectVerbatimSpans(sentence: string, protectSpan: ProtectSpan): string {
    const protectText = (text: string): string => protectSpan({ translation: text, isVerbatim: true });
    let maskedText = ADDRESS_HINT.test(sentence) ? sentence.replace(ADDRESS, protectText) : sentence;
    if (UNSUPPORTED_HINT.test(maskedText)) {
        maskedText = maskedText
            .replace(EMOJI, (emoji: string, index: number, text: string) => {
                const getPadding = (neighborIndex: number): string => (WORD_CHARACTER.test(text.charAt(neighborIndex)) ? ' ' : '');
                return getPadding(index - 1) + protectText(emoji) + getPadding(index + emoji.length);
            })
            .replace(UNSUPPORTED_WORD, protectText);
    }
    return maskedText.replace(OVERLONG_WORDS, protectText);
}
