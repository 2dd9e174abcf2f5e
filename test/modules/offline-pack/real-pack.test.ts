import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { joinIntoLongTexts, readFlores } from '~/bench/corpora';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import { createOfflinePack, type OfflinePack } from '~/modules/offline-pack/offline-pack';
import { getModelFiles } from '~/modules/translator/neural/model-files';
import { createFakeInference, type FakeInference } from '~/test/fakes/fake-inference';
import { createNodeDevice } from '~/test/support/node-device';
import { describeRequiring, NEEDS_EVALUATION_DATA, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { EVALUATION_DIRECTORY } from '~/test/support/test-paths';
import { startTestServer } from '~/test/support/test-server';

const PARAGRAPH: TranslateRequest = {
    text: 'My train to Groningen was cancelled last night. Could you find me a hotel near the station?\n\nI would like to pay by card.',
    source: 'en',
    target: 'nl',
};

describeRequiring([NEEDS_RESOURCES, NEEDS_EVALUATION_DATA], "the server's pack on a device", () => {
    let server: Awaited<ReturnType<typeof startTestServer>>;
    let directory: string;
    let device: ReturnType<typeof createNodeDevice>;
    let inference: FakeInference;
    let pack: OfflinePack;
    const loadedGraphs = new Set<string>();
    let encodedSentenceCount = 0;

    function startApp(runtime: FakeInference) {
        return createOfflinePack({ ...device, inference: runtime, service: createAxiosTranslationService(server.url) });
    }

    beforeAll(async () => {
        server = await startTestServer();
        directory = await mkdtemp(path.join(tmpdir(), 'pontje-device-'));
        device = createNodeDevice(directory);
        await startApp(device.inference).installPack((await server.app.inject('/offline-pack/manifest')).json());
    });

    beforeEach(() => {
        inference = createFakeInference(async (graphPath, weightsPath) => {
            const session = await device.inference.createSession(graphPath, weightsPath);
            const graphFile = path.basename(graphPath);
            loadedGraphs.add(graphFile);
            return {
                run(feeds) {
                    encodedSentenceCount += Number(graphFile.includes('encoder'));
                    return session.run(feeds);
                },
                release() {
                    loadedGraphs.delete(graphFile);
                    return session.release();
                },
            };
        });
        pack = startApp(inference);
    });

    async function applyMemoryPressure() {
        inference.emitMemoryPressure();
        await expect.poll(() => [...loadedGraphs]).toEqual([]);
    }

    afterEach(applyMemoryPressure);

    afterAll(async () => {
        await server.close();
        await rm(directory, { recursive: true });
    });

    test.each([
        { source: 'en', target: 'nl' },
        { source: 'nl', target: 'en' },
    ] as const)("5,000 characters from $source equal the server's neural result", async ({ source, target }) => {
        const payload = { text: joinIntoLongTexts(readFlores(EVALUATION_DIRECTORY)[source])[1], source, target };
        const response = await server.app.inject({ method: 'POST', url: '/translate', payload });

        expect(response.json()).toEqual({ result: (await pack.translate(payload)).result, engine: 'neural' });
    });

    test.each(['formal', 'informal'] as const)("a paragraph with %s address equals the server's neural result", async formality => {
        const payload = { ...PARAGRAPH, formality };
        const response = await server.app.inject({ method: 'POST', url: '/translate', payload });

        expect(response.json()).toEqual({ result: (await pack.translate(payload)).result, engine: 'neural' });
    });

    test("a dictionary entry equals the server's", async () => {
        expect(await pack.lookupWord('huizen', 'nl')).toEqual((await server.app.inject('/dictionary?word=huizen&lang=nl')).json());
    });

    test('a plain word does not load the model', async () => {
        expect((await pack.translate({ text: 'Bicycle', source: 'en', target: 'nl' })).result).toBe('Fiets');
        expect([...loadedGraphs]).toEqual([]);
    });

    test('an inflected word keeps its number', async () => {
        expect((await pack.translate({ text: 'huizen', source: 'nl', target: 'en' })).result).toMatch(/^(houses|homes)$/);
    });

    test('each sentence is emitted in order', async () => {
        const segments: TranslatedSegment[] = [];

        const { result } = await pack.translate(PARAGRAPH, { onSegment: segment => segments.push(segment) });

        expect(segments.map(segment => segment.index)).toEqual([0, 1, 2]);
        expect(segments.map(segment => segment.result).join('')).toBe(result);
    });

    test('an edit translates only the sentence that changed', async () => {
        await pack.translate(PARAGRAPH);
        encodedSentenceCount = 0;

        await pack.translate({ ...PARAGRAPH, text: PARAGRAPH.text.replace('hotel', 'quiet hotel') });

        expect(encodedSentenceCount).toBe(1);
    });

    test('a translation can be cancelled after its first sentence', async () => {
        const controller = new AbortController();
        const request = { ...PARAGRAPH, text: joinIntoLongTexts(readFlores(EVALUATION_DIRECTORY).en)[0] };

        const translation = pack.translate(request, { signal: controller.signal, onSegment: () => controller.abort() });

        await expect(translation).rejects.toMatchObject({ code: 'cancelled' });
    });

    test('one direction is loaded at a time', async () => {
        await pack.translate(PARAGRAPH);
        await pack.translate({ text: 'Mijn fiets staat achter het oude stadhuis.', source: 'nl', target: 'en' });

        expect([...loadedGraphs]).toEqual([getModelFiles('nl-en').encoder, getModelFiles('nl-en').decoder]);
    });

    test('memory pressure releases the model, and the next text loads it again', async () => {
        await pack.translate(PARAGRAPH);
        await applyMemoryPressure();

        const translation = await pack.translate({ ...PARAGRAPH, text: 'My bicycle is behind the old town hall.' });

        expect(translation).toEqual({ result: expect.stringContaining('fiets'), isApproximate: false });
    });

    test('memory pressure during a translation does not make it approximate', async () => {
        const translation = await pack.translate(PARAGRAPH, { onSegment: inference.emitMemoryPressure });

        expect(translation.isApproximate).toBe(false);
    });

    test('without an inference runtime a paragraph is translated word by word', async () => {
        const translation = await startApp(createFakeInference()).translate(PARAGRAPH);

        expect(translation).toEqual({ result: expect.stringMatching(/^Mijn trein .*Groningen/), isApproximate: true });
    });
});
