import type { TranslateRequest } from '~/modules/api/schemas/translate';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { getInitialCase, matchLetterCase } from '~/modules/translator/letter-case';
import { findWord } from './find-word';
import { normalizeSpelling, splitPunctuation } from './lookup-keys';
import type { ShardReader } from './shard-reader';
import { isSingleWord } from './single-word';

/** Marks that belong to what follows them: a handle, a hashtag, a path, a file extension, or a clitic such as "'t". */
const ATTACHED_PREFIX = /[@#/\\_.'’]$/;

/** "US" and "WHO" are not "us" and "who". */
const POSSIBLE_ACRONYM = /^[A-Z]{2,3}$/;
/** As a sentence, a word often has another form or sense: "Stop!" is not "Stoppen!", and "Fire!" is not "Vuur!". */
const SENTENCE_END = /[.!?…]/;

/** Translates an uninflected word whose first sense is clearly the common one. Any other word needs the model. */
export async function translateWord(reader: ShardReader, { text, source, formality }: TranslateRequest): Promise<string | undefined> {
    const { leading, content, trailing } = splitPunctuation(text);
    const isPlainWord =
        isSingleWord(text) && !ATTACHED_PREFIX.test(leading) && !POSSIBLE_ACRONYM.test(content) && !SENTENCE_END.test(trailing);
    const match = isPlainWord ? await findWord(reader, content, source) : undefined;
    // A missing accent is a way of typing, but an added one can make another word: "rosé", "exposé".
    if (!match?.isClear || ![match.key, match.spelling].includes(normalizeSpelling(content))) {
        return undefined;
    }
    const [, , , [[translation]]] = match.entries[0];
    if (source === 'en' && !matchesFormality(translation, formality)) {
        return undefined;
    }
    // A lower-case source keeps the dictionary's capitals: "maandag" is "Monday".
    return leading + (getInitialCase(content) === 'upper' ? matchLetterCase(content, translation) : translation) + trailing;
}
