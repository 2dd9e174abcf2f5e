import { conversationsCollection } from '~/db/repositories/conversations.repository';
import { dictionaryCacheCollection } from '~/db/repositories/dictionary-cache.repository';
import { favoritesCollection } from '~/db/repositories/favorites.repository';
import { historyCollection } from '~/db/repositories/history.repository';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { settingsCollection } from '~/db/repositories/settings.repository';
import { resetFakeStorage } from '~/test/fakes/android-async-storage';

/** Every collection of the app. */
export const COLLECTIONS = [
    conversationsCollection,
    dictionaryCacheCollection,
    favoritesCollection,
    historyCollection,
    imageJobsCollection,
    settingsCollection,
];

/** Reads all collections from the fake storage again, as a restart of the app does. */
export async function reloadCollections() {
    await Promise.all(COLLECTIONS.map(collection => collection.reloadRecords()));
}

/** Waits for pending writes, then gives the state of a fresh install. */
export async function resetStorage() {
    await Promise.allSettled(COLLECTIONS.map(collection => collection.loadRecords()));
    resetFakeStorage();
    await reloadCollections();
}
