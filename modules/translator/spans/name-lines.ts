import { isLetterClosing } from '~/modules/translator/segmentation/paragraph-layout';
import { DUTCH_NAME_LABEL, INITIALS, NAME_WORD, SURNAME } from './name-patterns';

const PERSON_LINE = new RegExp(
    `^(?!(?:De|Het|Uw|Team|Gemeente|Afdeling|Customer|Klantenservice)\\b)(?:${NAME_WORD} (?:(?:en|and|&) )?){0,3}${INITIALS}?${SURNAME}$`,
);
const NAME_LABEL_LINE = new RegExp(`^${DUTCH_NAME_LABEL}:$`);
const NAME_VALUE_LINE = new RegExp(`^${SURNAME}(?: ${SURNAME})?$`);
const STREET_NAME = `(?!Postbus|Antwoordnummer)${SURNAME}\\.?(?: ${SURNAME}\\.?){0,3}`;
const STREET_LINE = new RegExp(`^(?:\\d+[a-zA-Z]? ${STREET_NAME}|${STREET_NAME} \\d+ ?[\\w-]{0,5}),?$`);
/** A Dutch, Belgian, British or American postcode with its town. */
const POSTCODE_LINE = /^\d{4} ?[A-Z]{2},? +['A-Z]|^\d{4} [A-Z][a-z]+$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$|\b[A-Z]{2} \d{5}$/;

/** Returns whether `line` is a signature, the value of a name field or a street address, which its neighbors in a letter show. */
export function isNameLine(line: string, previousLine = '', nextLine = ''): boolean {
    return (
        (PERSON_LINE.test(line) && isLetterClosing(previousLine)) ||
        (NAME_LABEL_LINE.test(previousLine) && NAME_VALUE_LINE.test(line)) ||
        (STREET_LINE.test(line) && POSTCODE_LINE.test(nextLine))
    );
}
