import { z } from 'zod';

/** Converts a record of one schema version to the next. */
export type Migration = (record: unknown) => unknown;

export interface RecordFormat<T> {
    schema: z.ZodType<T>;
    /** `migrations[0]` converts version 1 to version 2, and so on. Each change to `schema` appends one, which raises the version. */
    migrations?: readonly Migration[];
}

export type DecodedRecord<T> = { status: 'valid'; record: T } | { status: 'corrupt' } | { status: 'newer' };

const envelopeSchema = z.object({ version: z.int().positive(), record: z.unknown().optional() });

/** Throws when `record` does not match the schema, so that nothing is stored that cannot be read again. */
export function encodeRecord<T>(record: T, { schema, migrations = [] }: RecordFormat<T>): string {
    return JSON.stringify({ version: migrations.length + 1, record: schema.parse(record) });
}

/** Migrates in memory only. The stored value changes with the record's next write, so an upgrade cannot be interrupted halfway. */
export function decodeRecord<T>(value: string, { schema, migrations = [] }: RecordFormat<T>): DecodedRecord<T> {
    try {
        const { version, record } = envelopeSchema.parse(JSON.parse(value));
        if (version > migrations.length + 1) {
            return { status: 'newer' };
        }
        const migratedRecord = migrations.slice(version - 1).reduce((current, migrate) => migrate(current), record);
        return { status: 'valid', record: schema.parse(migratedRecord) };
    } catch {
        return { status: 'corrupt' };
    }
}
