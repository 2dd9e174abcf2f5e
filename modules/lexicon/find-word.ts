import type { Language } from '~/modules/language';
import { foldText } from '~/utils/fold-text';
import { getWordKey, normalizeSpelling } from './lookup-keys';
import type { ResolvedWordRow, ShardReader } from './shard-reader';

/** Prefers the row with the accents of `text`, then one with other accents ("Eén" is "één"), then the most frequent. */
export function selectWordRow(rows: ResolvedWordRow[], text: string): ResolvedWordRow | undefined {
    const spelling = normalizeSpelling(text);
    const key = foldText(spelling);
    const matchingRows = rows.filter(row => row.key === key);
    const exactRow = matchingRows.find(row => (row.spelling ?? key) === spelling);
    const accentedRow = spelling === key ? undefined : matchingRows.find(row => row.spelling);
    return exactRow ?? accentedRow ?? matchingRows.at(0);
}

export async function findWord(reader: ShardReader, text: string, lang: Language): Promise<ResolvedWordRow | undefined> {
    const [firstWordKey] = getWordKey(text).split(' ');
    return selectWordRow(await reader.readWordRows(firstWordKey, lang), text);
}
