import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import { NEEDS_FONTS } from '~/test/support/fonts';
import { createOcrServer } from '~/test/support/ocr-server';
import { describeRequiring } from '~/test/support/shared-data';
import { renderTextImage, type PositionedText } from '~/test/support/text-image';

const LINE_PITCH = 40;

const { app, postImage } = await createOcrServer();

afterAll(() => app.close());

function stackLines(x: number, firstY: number, texts: string[]) {
    return texts.map((text, index): PositionedText => [text, x, firstY + index * LINE_PITCH]);
}

async function recognizeBlocks(...columns: PositionedText[][]) {
    const response: OcrResponse = (await postImage(await renderTextImage(columns.flat()))).json();
    return response.blocks.map(block => block.text);
}

describeRequiring([NEEDS_FONTS], 'the layout of recognized text', () => {
    test.each([
        [['Fietsen worden', 'verwijderd'], 'Fietsen worden verwijderd'],
        [['VERBODEN', 'TOEGANG'], 'VERBODEN TOEGANG'],
        [['VERBODEN', 'TE', 'ZWEMMEN'], 'VERBODEN TE ZWEMMEN'],
        [
            ['Wij sturen de brief volgende week door naar de', 'Belastingdienst in Heerlen'],
            'Wij sturen de brief volgende week door naar de Belastingdienst in Heerlen',
        ],
        [['U ontvangt binnenkort een nieuwe zorgverze-', 'kering van ons.'], 'U ontvangt binnenkort een nieuwe zorgverzekering van ons.'],
    ])('joins the wrapped lines %j', async (lines, expected) => {
        expect(await recognizeBlocks(stackLines(100, 100, lines))).toEqual([expected]);
    });

    test.each([
        ['an address', ['Mevrouw A. Smit', 'Kerkstraat 14', '3511 AB Utrecht']],
        ['a signpost', ['CENTRUM', 'STATION', 'ZIEKENHUIS']],
        ['two notices', ['Let op!', 'Gladde vloer']],
        ['two notices in capitals', ['NO ENTRY', 'STAFF ONLY']],
        ['a closing', ['Met vriendelijke groet,', 'Afdeling Klantenservice']],
        ['a bulleted list', ['Neem mee:', '• een paspoort', '• een pasfoto']],
    ])('keeps the lines of %s apart', async (_name, lines) => {
        expect(await recognizeBlocks(stackLines(100, 100, lines))).toEqual([lines.join('\n')]);
    });

    test('starts a paragraph after extra space', async () => {
        const blocks = await recognizeBlocks(
            stackLines(100, 100, ['Beste klant,']),
            stackLines(100, 156, ['Uw pakket ligt klaar.', 'Haal het snel op.']),
        );
        expect(blocks).toEqual(['Beste klant,', 'Uw pakket ligt klaar.\nHaal het snel op.']);
    });

    test('puts each price beside its dish, also on a menu of two columns', async () => {
        const blocks = await recognizeBlocks(
            stackLines(40, 100, ['Tomatensoep', 'Broodje kaas', 'Patat']),
            stackLines(360, 100, ['5,50', '4,25', '3,00']),
            stackLines(520, 100, ['Koffie', 'Verse muntthee', 'Appelsap']),
            stackLines(880, 100, ['2,80', '3,50', '2,95']),
        );
        expect(blocks).toEqual([
            'Tomatensoep 5,50',
            'Broodje kaas 4,25',
            'Patat 3,00',
            'Koffie 2,80',
            'Verse muntthee 3,50',
            'Appelsap 2,95',
        ]);
    });

    test('reads prices in whole euros', async () => {
        const blocks = await recognizeBlocks(
            stackLines(40, 100, ['Tomatensoep', 'Biefstuk', 'Mosselen', 'Appeltaart']),
            stackLines(700, 100, ['7', '24', '11', '5']),
        );
        expect(blocks).toEqual(['Tomatensoep 7', 'Biefstuk 24', 'Mosselen 11', 'Appeltaart 5']);
    });

    test('reads opening hours row by row', async () => {
        const blocks = await recognizeBlocks(
            stackLines(100, 100, ['Zaterdag', 'Zondag']),
            stackLines(500, 100, ['9.00 - 17.00', 'gesloten']),
        );
        expect(blocks).toEqual(['Zaterdag 9.00 - 17.00', 'Zondag gesloten']);
    });

    test('keeps the number of a list item with its text', async () => {
        const blocks = await recognizeBlocks(
            stackLines(100, 100, ['1.', '2.', '3.']),
            stackLines(170, 100, ['Kies een kaartje', 'Betaal met uw pas', 'Neem de bon mee']),
        );
        expect(blocks).toEqual(['1. Kies een kaartje\n2. Betaal met uw pas\n3. Neem de bon mee']);
    });

    test('ignores the border and the arrow of a sign', async () => {
        const shapes =
            '<rect x="93" y="220" width="250" height="44" fill="none" stroke="black" stroke-width="3"/><path d="M285 236h20v-9l22 15-22 15v-9h-20z"/>';
        const response = await postImage(await renderTextImage([['Nooduitgang', 100, 250]], shapes));
        expect(response.json().text).toBe('Nooduitgang');
    });

    test.each([
        ['across', 'M330 0h670v500H330z'],
        ['along', 'M0 78l1000 30v400H0z'],
    ])('reads text with the edge of a shadow %s it', async (_name, path) => {
        const lines = [
            'De bibliotheek organiseert elke woensdagochtend een cursus',
            'voor iedereen die beter Nederlands wil leren spreken.',
        ];
        const shadow = `<filter id="soft"><feGaussianBlur stdDeviation="3"/></filter><path d="${path}" opacity="0.55" filter="url(#soft)"/>`;
        const response = await postImage(await renderTextImage(stackLines(100, 100, lines), shadow));
        expect(response.json().text).toBe(lines.join(' '));
    });

    test('reads light text on a dark ground', async () => {
        const image = sharp(await renderTextImage([['Honden aan de lijn', 100, 250]])).negate({ alpha: false });
        const response = await postImage(await image.toBuffer());
        expect(response.json().text).toBe('Honden aan de lijn');
    });

    test('reads Dutch accents although the request expects English', async () => {
        const text = 'Wij zijn er voor de financiële vragen van patiënten.';
        const response = await postImage(await renderTextImage([[text, 100, 250]]), 'en');
        expect(response.json().text).toBe(text);
    });
});
