import '~/test/support/expo-crypto-mock';

import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { packIndexRepository } from '~/db/repositories/offline-pack.repository';
import { createPhoneFileStore } from '~/modules/device/phone-file-store';
import { computeSha256 } from '~/modules/offline-pack/compute-sha256';
import { createPackInstaller } from '~/modules/offline-pack/pack-installer';
import { getPackDirectory, PACK_ROOT } from '~/modules/offline-pack/pack-paths';
import { resetFakeStorage } from '~/test/fakes/android-async-storage';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';
import { buildTestPack } from '~/test/support/test-pack';

const PACK = buildTestPack({ 'lexicon/index.json': '{"word":"café"}', 'models/weights.bin': new Uint8Array(100_000).fill(7) });

/** What release 1.0 stores. Every later release must read it. */
const STORED_INDEX_VERSION_1 =
    '{"version":1,"record":{"installed":{"version":"0a1b2c","formatVersion":1,"edition":"full","sizeBytes":3,"unpackedBytes":2,' +
    '"entries":1,"sha256":"0a1b2c3d","chunkBytes":1048576,"chunkHashes":["0a1b2c3d"]}}}';

const files = createPhoneFileStore();

async function startInstaller() {
    const service = Object.assign(createFakeTranslationService(), { pack: PACK });
    const installer = createPackInstaller({ files, repository: packIndexRepository, computeSha256, service });
    await installer.recovered;
    return installer;
}

beforeEach(async () => {
    resetFakeStorage();
    await files.deletePath(PACK_ROOT);
});

test("a pack installs through the phone's file store, expo-crypto and AsyncStorage", async () => {
    await (await startInstaller()).installPack(PACK.manifest);

    expect((await startInstaller()).store.getState().installed).toEqual(PACK.manifest);
    expect(await files.readText(`${getPackDirectory(PACK.manifest.version)}/lexicon/index.json`)).toBe('{"word":"café"}');
});

test('a pack that release 1.0 installed is recognized', async () => {
    await AsyncStorage.setItem('offline-pack', STORED_INDEX_VERSION_1);
    await files.writeBytes('offline-pack/0a1b2c/lexicon/index.json', new TextEncoder().encode('{}'));

    expect((await startInstaller()).store.getState().installed?.version).toBe('0a1b2c');
});

test('a corrupt index does not block a new installation', async () => {
    await AsyncStorage.setItem('offline-pack', '{"version":1,"rec');
    const installer = await startInstaller();

    await installer.installPack(PACK.manifest);

    expect(installer.store.getState().installed).toEqual(PACK.manifest);
});
