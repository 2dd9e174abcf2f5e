import { joinAlternatives } from '~/modules/translator/patterns';

// Pattern sources for the parts of a name. They run on every sentence, so they use Latin ranges and not Unicode properties.

export const LETTER = '[a-zA-ZÀ-ž]';

/** Capitalized words that follow a name or title without being part of it: "Spreekt de dokter Engels?" */
const NON_NAME = joinAlternatives(`
    (?:Nederlands|Engels|Duits|Frans|Spaans|Italiaans|Vlaams|Turks|Arabisch|Pools|Amerikaans|Belgisch|Brits)e?
    Nederland Engeland Duitsland Frankrijk België Dutch English German French Spanish
    (?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day You Your About And Is The`);
const PARTICLES = "(?:(?:[Vv]an|[Dd]e[nr]?|[Tt]e[nr]|(?<=[Vv]an )het|'t|von|el) ){0,2}";

export const NAME_WORD = `(?!${NON_NAME}(?!${LETTER}))(?:O')?[A-ZÀ-ÞĀ-ž]${LETTER}*[a-zß-ž](?!${LETTER}|\\d)`;
export const SURNAME = `${PARTICLES}${NAME_WORD}(?:-${PARTICLES}${NAME_WORD})?`;
export const INITIALS = '(?:(?:(?:[A-Z]|Th|Chr|IJ)\\. ?){1,5})';
/** The label of a form field whose value is a name. */
export const DUTCH_NAME_LABEL = joinAlternatives(`
    [Nn]aam (?:Voor|Achter|Roep|Familie)naam Contactpersoon Behandeld.door (?:Woon|Geboorte|Pleeg|Vestigings)plaats`);
