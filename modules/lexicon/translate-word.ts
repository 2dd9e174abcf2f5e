import type { TranslateRequest } from '~/modules/api/schemas/translate';
import { matchesFormality } from '~/modules/translator/formality/detect-formality';
import { getInitialCase, matchLetterCase } from '~/modules/translator/letter-case';
import { findWord } from './find-word';
import { splitPunctuation } from './lookup-keys';
import type { ShardReader } from './shard-reader';
import { isSingleWord } from './single-word';

/** Marks that belong to what follows them: a handle, a hashtag, a path, a file extension, or a clitic such as "'t". */
const ATTACHED_PREFIX = /[@#/\\_.'’]$/;

/** "US" and "WHO" are not "us" and "who". */
const POSSIBLE_ACRONYM = /^[A-Z]{2,3}$/;

/** Translates an uninflected word whose first sense is clearly the common one. Any other word needs the model. */
export async function translateWord(reader: ShardReader, { text, source, formality }: TranslateRequest): Promise<string | undefined> {
    const { leading, content, trailing } = splitPunctuation(text);
    const match =
        isSingleWord(text) && !ATTACHED_PREFIX.test(leading) && !POSSIBLE_ACRONYM.test(content)
            ? await findWord(reader, content, source)
            : undefined;
    if (!match?.isClear) {
        return undefined;
    }
    const [, , , [[translation]]] = match.entries[0];
    if (source === 'en' && !matchesFormality(translation, formality)) {
        return undefined;
    }
    // A lower-case source keeps the dictionary's capitals: "maandag" is "Monday".
    return leading + (getInitialCase(content) === 'upper' ? matchLetterCase(content, translation) : translation) + trailing;
}
