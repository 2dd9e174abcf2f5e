import { MAX_WORD_LENGTH, type PartOfSpeech } from '~/modules/api/schemas/dictionary';
import { findWord } from './find-word';
import type { EntryRow, Gloss } from './lexicon-format';
import { normalizeSpelling } from './lookup-keys';
import type { ShardReader } from './shard-reader';

const MIN_PART_LENGTH = 3;
const MAX_PART_COUNT = 4;
/** What can join two constituents: station-s-plein, boek-en-kast, rijst-e-pap. */
const LINKING_ELEMENTS = ['', 's', 'en', 'e'];
const HEAD_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective'];
const MODIFIER_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'numeral', 'preposition', 'name'];

export interface CompoundPart {
    entry: EntryRow;
    gloss: Gloss;
}

async function findPart(reader: ShardReader, text: string, partsOfSpeech: PartOfSpeech[]): Promise<CompoundPart | undefined> {
    const match = text.length >= MIN_PART_LENGTH ? await findWord(reader, text, 'nl') : undefined;
    // Many function words are also a rare noun ("het hier"), but do not form compounds.
    if (!match?.glosses.length || !MODIFIER_PARTS_OF_SPEECH.includes(match.glosses[0][1])) {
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
                return [removeInflection(modifier), ...otherParts];
            }
        }
    }
    return undefined;
}

/** Splits a Dutch word into the fewest known constituents, with the longest possible head. */
export async function splitCompound(reader: ShardReader, word: string): Promise<CompoundPart[] | undefined> {
    const spelling = normalizeSpelling(word);
    for (let partCount = 2; partCount <= MAX_PART_COUNT && spelling.length <= MAX_WORD_LENGTH; partCount++) {
        const parts = await splitIntoParts(reader, spelling, partCount, HEAD_PARTS_OF_SPEECH);
        if (parts) {
            return parts;
        }
    }
    return undefined;
}

export function joinCompoundGlosses(parts: CompoundPart[]): Gloss {
    const [, partOfSpeech] = parts[parts.length - 1].gloss;
    return [parts.map(({ gloss: [text] }) => text).join(' '), partOfSpeech];
}
