import { MAX_WORD_LENGTH, type Article, type PartOfSpeech } from '~/modules/api/schemas/dictionary';
import { findWord } from './find-word';
import type { EntryRow, Gloss } from './lexicon-format';
import { normalizeSpelling } from './lookup-keys';
import type { ShardReader } from './shard-reader';

const MIN_PART_LENGTH = 3;
const MAX_PART_COUNT = 4;
/** What can join two constituents: station-s-plein, boek-en-kast, rijst-e-pap. */
const LINKING_ELEMENTS = ['', 's', 'en', 'e'];
const HEAD_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective'];
const MODIFIER_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'numeral', 'preposition'];

export interface CompoundPart {
    entry: EntryRow;
    gloss: Gloss;
}

async function findPart(reader: ShardReader, text: string, partsOfSpeech: PartOfSpeech[]): Promise<CompoundPart | undefined> {
    const match = text.length >= MIN_PART_LENGTH ? await findWord(reader, text, 'nl') : undefined;
    if (!match) {
        return undefined;
    }
    const glosses = match.glosses.filter(([, partOfSpeech]) => partsOfSpeech.includes(partOfSpeech));
    const gloss = glosses.find(([, partOfSpeech]) => partOfSpeech !== 'verb') ?? glosses.at(0);
    const entry = match.entries.find(([, , , senses]) => senses.some(([, partOfSpeech]) => partOfSpeech === gloss?.[1]));
    return gloss && entry && { entry, gloss };
}

/** The "-en" of a modifier links it and is no plural: "boekenplank" is a "book shelf". */
function removeInflection({ entry, gloss }: CompoundPart): CompoundPart {
    const [, , , senses] = entry;
    const [translation, partOfSpeech] = senses.find(sense => sense[1] === gloss[1]) ?? gloss;
    return { entry, gloss: [translation, partOfSpeech] };
}

/** Tries the modifier first: the prefixes of a word are in few shards, whereas each suffix is in another one. */
async function splitIntoParts(reader: ShardReader, text: string, partCount: number): Promise<CompoundPart[] | undefined> {
    if (partCount === 1) {
        const head = await findPart(reader, text, HEAD_PARTS_OF_SPEECH);
        return head && [head];
    }
    for (let length = MIN_PART_LENGTH; length <= text.length - MIN_PART_LENGTH * (partCount - 1); length++) {
        const modifier = await findPart(reader, text.slice(0, length), MODIFIER_PARTS_OF_SPEECH);
        if (!modifier) {
            continue;
        }
        for (const element of LINKING_ELEMENTS.filter(candidate => text.startsWith(candidate, length))) {
            const otherParts = await splitIntoParts(reader, text.slice(length + element.length), partCount - 1);
            if (otherParts) {
                // What looks like a linking element can be the end of a headword: "polis-nummer", not "poli-s-nummer".
                const linkedText = text.slice(0, length + element.length);
                const linkedModifier = element === 's' ? await findPart(reader, linkedText, ['noun']) : undefined;
                return [removeInflection(linkedModifier?.entry[0] === linkedText ? linkedModifier : modifier), ...otherParts];
            }
        }
    }
    return undefined;
}

/** Splits a Dutch word into the fewest known constituents, with the longest possible head. */
export async function splitCompound(reader: ShardReader, word: string): Promise<CompoundPart[] | undefined> {
    const spelling = normalizeSpelling(word);
    for (let partCount = 2; partCount <= MAX_PART_COUNT && spelling.length <= MAX_WORD_LENGTH; partCount++) {
        const parts = await splitIntoParts(reader, spelling, partCount);
        if (parts) {
            return parts;
        }
    }
    return undefined;
}

/** A compound noun has the article of its head, unless it is a diminutive ("het") or a plural ("de"). */
export function getCompoundArticle(word: string, parts: CompoundPart[]): Article | undefined {
    const { entry, gloss } = parts[parts.length - 1];
    const [head, , [article]] = entry;
    if (gloss[1] !== 'noun') {
        return undefined;
    }
    if (word.endsWith(head)) {
        return article || undefined;
    }
    return word.endsWith('je') ? 'het' : 'de';
}

export function joinCompoundGlosses(parts: CompoundPart[]): Gloss {
    const [, partOfSpeech] = parts[parts.length - 1].gloss;
    return [parts.map(({ gloss: [text] }) => text).join(' '), partOfSpeech];
}
