import { z } from 'zod';
import { createCollection } from '~/db/collection';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '~/db/schemas/settings';

const SETTINGS_ID = 'app';

/** Holds one record, from the first change on. */
export const settingsCollection = createCollection({ name: 'settings', schema: settingsSchema.extend({ id: z.literal(SETTINGS_ID) }) });

export function selectSettings(records: readonly Settings[]): Settings {
    return records[0] ?? DEFAULT_SETTINGS;
}

export async function loadSettings(): Promise<Settings> {
    return selectSettings(await settingsCollection.loadRecords());
}

export function updateSettings(changes: Partial<Settings>): Promise<void> {
    return settingsCollection.runExclusive((records, writer) =>
        writer.putRecords([{ ...selectSettings(records), ...changes, id: SETTINGS_ID }]),
    );
}
