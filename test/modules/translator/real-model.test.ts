import { afterAll, beforeAll, expect, test } from 'vitest';
import { getDirection, type Formality, type Language } from '~/modules/language';
import type { LocalEngine } from '~/modules/translator/neural/local-engine';
import { translateText } from '~/modules/translator/translate-text';
import { loadTestEngine } from '~/test/support/neural-model';
import { describeRequiring, NEEDS_RESOURCES } from '~/test/support/shared-data';
import { buildRequest } from '~/test/support/translate-request';

describeRequiring([NEEDS_RESOURCES], 'the pipeline with the real model', () => {
    let engine: LocalEngine;

    beforeAll(async () => {
        engine = await loadTestEngine();
    });

    afterAll(() => engine.release());

    function translateWithModel(text: string, source: Language, formality?: Formality) {
        return translateText({ ...buildRequest(text, source), formality }, engine.createTranslator(getDirection(source)));
    }

    test.each([
        ['De winkel sluit om 6 uur.', /at 6:00\.$/],
        ['Ik kom om 8u30.', /at 8:30\.$/],
        ['Mag ik ½ pond kaas?', /250 grams/],
        ['De huur is € 1.250,- per maand.', /€ ?1,250 (per|a) month/],
        ['Zij viert haar zesenvijftigste verjaardag.', /56th birthday/],
        ['De woning is 75,5 m² groot.', /75\.5 m²/],
        ['Geachte heer Koning,', /^Dear Mr\.? Koning,$/],
        ['Het wachtwoord is Zomer2024.', /Zomer2024/],
        ['IK WOON IN DEN HAAG', /^I LIVE IN THE HAGUE$/],
        ['Schoenen uittrekken', /^Take /],
        ['roof', /^robbery$/],
        ['Het is 10 kilometer.', /10 kilometers/],
        ['Het is een kilometer verderop.', /(a|one) kilometer /],
        ['Ik ben tien kilo afgevallen.', /ten kilos/],
        ['Het water is drie meter diep.', /three meters deep/],
        ['Het is een miljard waard.', /a billion\.$/],
        ['Deze pagina is alleen in het Nederlands beschikbaar.', / in Dutch/],
        ['Wilt u hier niet roken?', /^Could you please not smoke/],
        ['Niet aankomen met natte handen', /^(Do not|Don't) /],
        ['Innemen tijdens de maaltijd', /^Take /],
        ['U krijgt een WW-uitkering.', /an unemployment/],
        ['Het duurt een week of drie.', /about three weeks/],
        ['Hallo, met Peter.', /this is Peter/],
        ['De fiets van De Vries is gestolen.', /De Vries'|of De Vries/],
        ['Het huis kost tweeënhalve ton.', /250,000/],
        ['Een ton staal kost 600 euro.', /^(A|One) ton/],
        ['De boot kost veel en weegt drie ton.', /three ton/],
        ['We eten bij Restaurant De Zwaan.', /De Zwaan/],
        ['Ik woon aan de Nieuwe Gracht 8.', /Nieuwe Gracht 8/],
        ['De Vries', /^De Vries$/],
        ['Met Bakker.', /Bakker/],
        ['Woonplaats: Huizen', /: Huizen$/],
        ['Achternaam:\tVisser', /\tVisser$/],
        ['is goed tot zo', /^all right, see you/],
    ])('Dutch "%s" matches %s', async (text, expected) => {
        expect(await translateWithModel(text, 'nl')).toMatch(expected);
    });

    test.each([
        ['See you at half eight.', /half negen/],
        ['Fine, see you at ten past six, mate!', /zie je om tien over zes/],
        ['Return the key by 10 am.', /uiterlijk/],
        ['By 4 pm the road was open again.', /^(Om|Tegen) 16:00/],
        ['The bus leaves at 11:45 PM.', /23:45/],
        ['It costs sixty seven euros.', /zevenenzestig/],
        ['It weighs 1.250 kg.', /1,250 kg/],
        ['Dear Ms Young,', /mevrouw Young,$/],
        ['Miss White is here.', /^Mevrouw White/],
        ["It's five miles away.", /vijf mijl/],
        ["It's two inches long.", /twee inch/],
        ['The baby weighs seven pounds.', /zeven pond/],
        [`I'm 5'11".`, /5'11"\.$/],
        ['Smith', /^Smith$/],
        ['one billion', /^één miljard$/],
        ['sorry im late', /^sorry, ik ben (te )?laat$/],
        ['Dear Mr. Cook,\n\nCan you come? I have your keys.', /Kunt u .* uw sleutels/],
    ])('English "%s" matches %s', async (text, expected) => {
        expect(await translateWithModel(text, 'en')).toMatch(expected);
    });

    const ADDRESSED_SENTENCES = [
        { text: 'Can you open your bag?', formal: /^Kunt u uw /, informal: /^K[ua]n je je / },
        { text: 'Your account has been blocked.', formal: /^Uw /, informal: /^(Je|Jouw) / },
        { text: 'Where do you work?', formal: /werkt u/, informal: /werk (je|jij)/ },
        { text: 'Thank you.', formal: /^Dank u/, informal: /^Dank je/ },
        { text: 'Two coffees, please.', formal: /alstublieft|graag/, informal: /alsjeblieft|graag/ },
    ];

    test.each(ADDRESSED_SENTENCES)('$text uses u on request', async ({ text, formal }) => {
        expect(await translateWithModel(text, 'en', 'formal')).toMatch(formal);
    });

    test.each(ADDRESSED_SENTENCES)('$text uses je on request', async ({ text, informal }) => {
        expect(await translateWithModel(text, 'en', 'informal')).toMatch(informal);
    });

    test('5,000 characters without punctuation keep every number', async () => {
        const numbers = Array.from({ length: 100 }, (_, index) => String(101 + index));
        const text = numbers.map(number => `then the ferry carried ${number} people over the river`).join(' ');

        expect((await translateWithModel(text, 'en')).match(/\d+/g)).toEqual(numbers);
    });
});
