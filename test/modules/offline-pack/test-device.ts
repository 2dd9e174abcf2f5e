import { expect, vi } from 'vitest';
import { createPackInstaller, type PackInstaller, type PackInstallerDependencies } from '~/modules/offline-pack/pack-installer';
import { getPackDirectory } from '~/modules/offline-pack/pack-paths';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';
import { buildTestPack, computeNodeSha256, createMemoryIndexRepository, type TestPack } from '~/test/support/test-pack';

function buildPackWithContents(contents: Record<string, string>) {
    return { ...buildTestPack(contents), contents };
}

export const OLD_PACK = buildPackWithContents({ 'lexicon/index.json': 'old index', 'models/weights.bin': 'old weights' });
export const NEW_PACK = buildPackWithContents({
    'NOTICES.txt': 'notices',
    'lexicon/empty.json': '',
    'lexicon/index.json': 'new index',
    'models/weights.bin': Array.from({ length: 200 }, (_, index) => index ** 2).join(' '),
});

/** A phone's storage and its server. `startInstaller` is a launch of the app. */
export function createTestDevice() {
    const files = createMemoryFileStore();
    const repository = createMemoryIndexRepository();
    const server = createFakeTranslationService();
    const fetchPack = vi.fn(server.fetchPack);

    async function startInstaller(overrides: Partial<PackInstallerDependencies> = {}) {
        const installer = createPackInstaller({
            files,
            repository,
            service: { fetchPack },
            computeSha256: computeNodeSha256,
            ...overrides,
        });
        await installer.recovered;
        return installer;
    }

    /** Serves and installs `pack`, skips the retry delays, and returns the resulting state. Needs fake timers. */
    async function installPack(installer: PackInstaller, pack: TestPack) {
        server.pack = pack;
        fetchPack.mockClear();
        void installer.installPack(pack.manifest);
        await vi.runAllTimersAsync();
        return installer.store.getState();
    }

    async function startWithOldPack() {
        const installer = await startInstaller();
        await installPack(installer, OLD_PACK);
        return installer;
    }

    /** Replaces the server's answer for the chunks from `firstIndex` on. */
    function interceptChunks(firstIndex: number, respond: typeof server.fetchPack) {
        fetchPack.mockImplementation((manifest, chunkIndex, signal) =>
            (chunkIndex >= firstIndex ? respond : server.fetchPack)(manifest, chunkIndex, signal),
        );
    }

    function listRequestedChunks() {
        return fetchPack.mock.calls.map(([, chunkIndex]) => chunkIndex);
    }

    async function expectInstalled({ manifest, contents }: typeof OLD_PACK) {
        expect((await repository.readIndex()).installed).toEqual(manifest);
        for (const [name, content] of Object.entries(contents)) {
            expect(await files.readText(`${getPackDirectory(manifest.version)}/${name}`)).toBe(content);
        }
    }

    return {
        files,
        repository,
        server,
        fetchPack,
        startInstaller,
        startWithOldPack,
        installPack,
        interceptChunks,
        listRequestedChunks,
        expectInstalled,
    };
}
