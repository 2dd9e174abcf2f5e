import { selectSettings, settingsCollection, updateSettings } from '~/db/repositories/settings.repository';
import type { Settings } from '~/db/schemas/settings';
import { ignoreWriteError } from '~/db/storage-error';
import { useCollection } from './use-collection';

export interface SettingsView {
    /** The defaults while loading, and when the stored settings cannot be read. */
    settings: Settings;
    isLoading: boolean;
    changeSettings(changes: Partial<Settings>): void;
}

export function useSettings(): SettingsView {
    const { records, status } = useCollection(settingsCollection);
    return { settings: selectSettings(records), isLoading: status === 'loading', changeSettings };
}

function changeSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(ignoreWriteError);
}
