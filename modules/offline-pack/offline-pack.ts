import type { DictionaryEntry, Suggestion } from '~/modules/api/schemas/dictionary';
import type { TranslateRequest } from '~/modules/api/schemas/translate';
import type { TranslateOptions } from '~/modules/api/translation-service';
import type { InferenceRuntime } from '~/modules/device/inference';
import type { Language } from '~/modules/language';
import { openPack, type OpenedPack } from './open-pack';
import { PackError } from './pack-error';
import { createPackInstaller, type PackInstaller, type PackInstallerDependencies } from './pack-installer';
import { translateOffline, type FindEarlierResults, type OfflineTranslation } from './translate-offline';

export interface OfflinePack extends PackInstaller {
    /** Rejects with a `ServiceError` whose code is `pack_missing` without a pack, and `cancelled` after `options.signal` aborts. */
    translate(request: TranslateRequest, options?: TranslateOptions): Promise<OfflineTranslation>;
    /** Returns undefined without a pack. */
    lookupWord(word: string, lang: Language): Promise<DictionaryEntry | undefined>;
    /** Returns no suggestions without a pack. */
    suggestWords(prefix: string, lang: Language): Promise<Suggestion[]>;
}

export interface OfflinePackDependencies extends PackInstallerDependencies {
    inference: InferenceRuntime;
    findEarlierResults: FindEarlierResults;
}

/** Installs the pack and answers from whichever version is installed. One instance owns the pack's files for the life of the app. */
export function createOfflinePack({ inference, findEarlierResults, ...installerDependencies }: OfflinePackDependencies): OfflinePack {
    const installer = createPackInstaller(installerDependencies);
    let openedPack: OpenedPack | undefined;

    function releaseModel(): void {
        void openedPack?.engine?.release();
    }

    async function getOpenedPack(): Promise<OpenedPack | undefined> {
        await installer.recovered;
        return openedPack;
    }

    inference.addMemoryPressureListener(releaseModel);
    installer.store.subscribe(({ installed }, previousState) => {
        if (installed?.version !== previousState.installed?.version) {
            releaseModel();
            openedPack = installed && openPack(installed, installerDependencies.files, inference);
        }
    });

    return {
        ...installer,
        async translate(request, options) {
            const pack = await getOpenedPack();
            if (!pack) {
                throw new PackError('pack_missing', 'No offline pack is installed');
            }
            return translateOffline(request, { ...pack, findEarlierResults }, options);
        },
        lookupWord: async (word, lang) => (await getOpenedPack())?.lexicon.lookupWord(word, lang),
        suggestWords: async (prefix, lang) => (await getOpenedPack())?.lexicon.suggestWords(prefix, lang) ?? [],
    };
}
