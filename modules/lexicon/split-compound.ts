import { MAX_WORD_LENGTH, type PartOfSpeech } from '~/modules/api/schemas/dictionary';
import { findWord } from './find-word';
import type { EntryRow, Gloss } from './lexicon-format';
import { normalizeSpelling } from './lookup-keys';
import type { ShardReader } from './shard-reader';

const MIN_PART_LENGTH = 3;
const MAX_PART_COUNT = 4;
/** What can join two constituents: station-s-plein, boek-en-kast, zonn-e-bril, auto-onderdeel. */
const LINKING_ELEMENTS = ['', '-', 's', 's-', 'en', 'e'];
const HEAD_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective'];
const MODIFIER_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'numeral', 'preposition'];

export interface CompoundPart {
    entry: EntryRow;
    gloss: Gloss;
}

async function findPart(reader: ShardReader, text: string, partsOfSpeech: PartOfSpeech[]): Promise<CompoundPart | undefined> {
    const match = text.length >= MIN_PART_LENGTH ? await findWord(reader, text, 'nl') : undefined;
    const gloss = match?.glosses.find(([, partOfSpeech]) => partsOfSpeech.includes(partOfSpeech));
    return match && gloss && { entry: match.entries[0], gloss };
}

async function splitModifiers(reader: ShardReader, text: string, partCount: number): Promise<CompoundPart[] | undefined> {
    for (const element of LINKING_ELEMENTS.filter(candidate => text.endsWith(candidate))) {
        const parts = await splitIntoParts(reader, text.slice(0, text.length - element.length), partCount, MODIFIER_PARTS_OF_SPEECH);
        if (parts) {
            return parts;
        }
    }
    return undefined;
}

async function splitIntoParts(
    reader: ShardReader,
    text: string,
    partCount: number,
    lastPartsOfSpeech: PartOfSpeech[],
): Promise<CompoundPart[] | undefined> {
    if (partCount === 1) {
        const part = await findPart(reader, text, lastPartsOfSpeech);
        return part && [part];
    }
    for (let offset = MIN_PART_LENGTH * (partCount - 1); offset <= text.length - MIN_PART_LENGTH; offset++) {
        const lastPart = await findPart(reader, text.slice(offset), lastPartsOfSpeech);
        const modifiers = lastPart && (await splitModifiers(reader, text.slice(0, offset), partCount - 1));
        if (lastPart && modifiers) {
            return [...modifiers, lastPart];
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
