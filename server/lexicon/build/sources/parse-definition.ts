import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';

const MAX_TRANSLATION_WORD_COUNT = 3;
const MAX_DESCRIPTION_LENGTH = 70;

const INNERMOST_BRACKETS = /\([^()]*\)|\[[^[\]]*\]/g;
/** A definition that explains usage and has no translation. */
const USAGE_NOTE =
    /^(?:(?:only |often |also |chiefly |usually )?used |indicat(?:es|ing) |express(?:es|ing) |denot(?:es|ing) |forms |refers |introduces |emphasi[sz]es |marks |said |see [a-z]+\.$|an? (?:\w+ )?(?:exclamation|expression|interjection|intensifier|particle|term|greeting) |(?:\S+ )?(?:clipping|abbreviation|ellipsis|synonym|diminutive|singular|\S*plural) of |alternative \w+ of |short for |intensifier|modal particle|pronominal )/i;
/** The start of a clause that comments on the translations before it. */
const COMMENT_OPENING =
    /^(?:(?:especially|esp\.|notably|usually|often|typically|particularly|specifically|mainly|mostly|chiefly|originally|now|also|sometimes|including|which|who|where|when|whether|either|both|but|in particular|such as|as in|as an?|as opposed|like an?|for example|compare|see also|used) |e\.g\.|i\.e\.|etc\b)/i;
/** What is left of prose such as "in, from or relating to Java" after it is split at commas. */
const FUNCTION_WORD =
    /^(?:in|of|on|at|to|by|from|for|with|about|also|hence|thus|later|now|or|and|an?|the|one|someone|something|relating to|pertaining to)$/i;
/** A phrase that describes the headword, and could not stand for it in a sentence. */
const DESCRIPTIVE_PHRASE =
    /\b(?:or|who|which|whose)\b|^(?:act|case|state|type|kind|sort|any|name|quality|process|someone|something|person) (?:of|that|with)\b/;
const LATIN_SPECIES_NAME = /^[A-Z][a-z]+(?:us|[aox]|is|um|es|on|as) [a-z]+(?:us|[aiox]|is|um|es|ae)\b/;
const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'verb', 'adjective', 'name'];
const PLAIN_WORDS = /^[\p{L}\d][\p{L}\d' -]*$/u;

export function removeBrackets(text: string): string {
    const shorterText = text.replace(INNERMOST_BRACKETS, '');
    return shorterText === text ? text.replace(/\s+/g, ' ').trim() : removeBrackets(shorterText);
}

function cleanItem(item: string, partOfSpeech: PartOfSpeech): string {
    const text = item
        .trim()
        .replace(/^(?:or|and) (?=\S+ ?\S*$)/, '')
        .replace(/ etc\.?$| [ncmf]$/, '')
        .replace(/[.!?\s]+$/, '');
    if (partOfSpeech === 'verb') {
        return text.replace(/^to /i, '');
    }
    return partOfSpeech === 'noun' || partOfSpeech === 'name' ? text.replace(/^(?:an?|the) /i, '') : text;
}

function splitClause(clause: string, partOfSpeech: PartOfSpeech, maxWordCount: number): string[] {
    const translations: string[] = [];
    for (const item of clause.split(/,| \/ /)) {
        const text = cleanItem(item, partOfSpeech);
        const alternatives = /^\S+ or (?:an? |to )?\S+$/.test(text) ? text.split(/ or (?:an? |to )?/) : [text];
        // After a comment or a description, commas separate parts of that prose and no longer translations.
        if (COMMENT_OPENING.test(item.trim()) || alternatives.some(phrase => phrase.split(' ').length > maxWordCount)) {
            break;
        }
        translations.push(...alternatives);
    }
    const isContentWord = CONTENT_PARTS_OF_SPEECH.includes(partOfSpeech);
    return translations.filter(
        text => PLAIN_WORDS.test(text) && !(isContentWord && (FUNCTION_WORD.test(text) || DESCRIPTIVE_PHRASE.test(text))),
    );
}

/**
 * Extracts the short translations from a prose definition: "a house, home; residence" gives house, home and residence.
 * A headword of several words may have longer translations.
 */
export function extractTranslations(definition: string, partOfSpeech: PartOfSpeech, headwordWordCount = 1): string[] {
    const text = removeBrackets(definition.split('\n')[0]).replaceAll('’', "'");
    const maxWordCount = MAX_TRANSLATION_WORD_COUNT + 2 * (headwordWordCount - 1);
    const clauses = text.split(/[;:] ?|(?<=[a-z]{3})[.!?] /).filter(clause => !USAGE_NOTE.test(clause));
    const translations = new Set(clauses.flatMap(clause => splitClause(clause, partOfSpeech, maxWordCount)));
    return [...translations].filter(translation => partOfSpeech !== 'noun' || !LATIN_SPECIES_NAME.test(translation));
}

/** Returns the first clause of a definition, for a word that has no short translation, such as the name of a dish. */
export function extractDescription(definition: string, partOfSpeech: PartOfSpeech): string | undefined {
    const [clause] = removeBrackets(definition.split('\n')[0]).split(/[;:]|(?<=(?:\S+ ){3}\S+) ?,|\. /);
    const description = cleanItem(clause, partOfSpeech);
    return description && description.length <= MAX_DESCRIPTION_LENGTH && !USAGE_NOTE.test(clause) ? description : undefined;
}
