import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getDirection, getOtherLanguage } from '~/modules/language';
import { GLOSSARY_DATA } from '~/modules/translator/glossary/glossary';
import { translateText } from '~/modules/translator/translate-text';
import { loadTestEngine } from '../../support/neural-model';
import { describeRequiring, NEEDS_RESOURCES } from '../../support/shared-data';

/** For each domain, a text and what its translation must match. Model-labelled. */
const DOMAIN_SAMPLES = {
    nl: {
        abbreviations: ['Bel mij zsm terug.', /as soon as possible/],
        bakery: ['Mag ik twee krentenbollen?', /two currant buns/],
        banking: ['Ik sta al een week rood.', /negative balance/],
        benefits: ['Uw zorgtoeslag stopt in mei.', /healthcare benefit/],
        culture: ['Op tweede paasdag zijn wij gesloten.', /Easter Monday/],
        cycling: ['Deze fiets heeft een terugtraprem.', /coaster brake/],
        debtCollection: ['Wij hebben uw beslagvrije voet berekend.', /protected minimum income/],
        dishes: ['Vanavond eten we hete bliksem.', /hete bliksem \(potatoes mashed with apples\)/],
        drinks: ['Een spa blauw, alstublieft.', /still water/],
        flemish: ['Ik heb een valling en zoek de apotheek van wacht.', /a cold.*on-duty pharmacy/],
        health: ['U moet nuchter zijn voor de operatie.', /empty stomach/],
        housing: ['De borg is twee maanden kale huur.', /deposit.*basic rent/],
        idioms: ['Dat verhaal heeft ze uit haar duim gezogen.', /made.* up/],
        insurance: ['U heeft vijf schadevrije jaren.', /five no-claim years/],
        letters: ['Vermeld altijd het betalingskenmerk.', /payment reference/],
        menu: ['Kogelbiefstuk met krieltjes en peultjes', /^Round steak with baby potatoes and mangetout$/],
        municipality: ['Voor deze baan heeft u een VOG nodig.', /certificate of conduct/],
        phrases: ['Gezondheid!', /^Bless you!$/],
        publicTransport: ['Dit is een stiltecoupé.', /quiet carriage/],
        road: ['Stop alleen op de vluchtstrook.', /hard shoulder/],
        school: ['Mijn zoon gaat naar de brugklas.', /first year of secondary school/],
        shopping: ['OP = OP', /^WHILE STOCKS LAST$/],
        signs: ['Pas geverfd', /^Wet paint$/],
        snacks: ['Een portie kibbeling, graag.', /kibbeling \(.*fish/],
        tax: ['Belastingdienst\n\nDe aanslag volgt in juni.', /tax (assessment|bill)/],
        timeAndWeather: ['Morgen valt er natte sneeuw.', /sleet/],
        utilities: ['Waar zit de groepenkast?', /fuse box/],
        words: ['wisselgeld', /^change$/],
        work: ['Ik heb een auto van de zaak.', /company car/],
    },
    en: {
        abbreviations: ['Idk where it is.', /weet niet/],
        dailyLife: ['I think I have a stomach bug.', /buikgriep/],
        food: ['A jacket potato and still water, please.', /gepofte aardappel.*plat water/],
        idioms: ['The repair cost an arm and a leg.', /fortuin/],
        phrases: ['Bless you!', /^Gezondheid!$/],
        signs: ['OUT OF ORDER', /^BUITEN GEBRUIK$/],
        travel: ['Do you have jump leads?', /startkabels/],
        words: ['bill', /^rekening$/],
    },
};

const OTHER_SENSE_SAMPLES = {
    nl: [
        ['Ik laat mijn haar knippen. De kapsalon is om de hoek.', /salon|hairdresser/, /fries/],
        ['De spits scoorde in de laatste minuut.', /striker/, /rush hour/],
        ['Zwemmen is op eigen risico.', /own risk/, /deductible/],
        ['Mijn advocaat belt de rechter.', /lawyer|attorney/, /liqueur/],
        ['Er staat een rood huis op de hoek.', /red house/, /balance/],
        ['Die kies ik.', /choose|pick/, /molar/],
        ['Stuur de factuur van de fiets naar mij.', /^Send/, /handlebars/i],
        ['Het is een tikkie koud.', /cold/, /payment/],
        ['Laat de saus op een laag pitje sudderen.', /low heat/, /burner/],
        ['Mijn naam is Haas.', /Haas/, /nothing/],
        ['We hebben geen kaas gegeten vandaag.', /cheese/, /sense/],
        ['Uw vaste contract loopt af. Daarna geldt een variabel tarief.', /fixed-rate contract /, /permanent/],
    ],
    en: [
        ['I would like a piece of cake.', /taart|cake/, /makkie/],
        ['You could break a leg on those stairs.', /been/, /succes/],
        ['We will miss the boat to Texel.', /boot/, /kans/],
        ['Can you come down with me?', /beneden/, /pakken/],
        ['He hit the road sign.', /bord/, /achter/],
        ['I love the food in Turkey, especially the chicken.', /Turkije/, /kalkoen/],
        ['I need a stamp in my passport.', /stempel/, /postzegel/],
        ["Right. Let's go.", /gaan/, /rechts/i],
    ],
};

describeRequiring([NEEDS_RESOURCES], 'the glossary with the real model', () => {
    let engine;
    beforeAll(async () => {
        engine = await loadTestEngine();
    });
    afterAll(() => engine.release());

    describe.each(['nl', 'en'] as const)('from %s', source => {
        const translateSample = text =>
            translateText({ text, source, target: getOtherLanguage(source) }, engine.createTranslator(getDirection(source)));

        test.each(Object.keys(GLOSSARY_DATA[source].entriesByDomain))('translates the sample of the domain %s', async domain => {
            const [text, expected] = DOMAIN_SAMPLES[source][domain];
            expect(await translateSample(text)).toMatch(expected);
        });

        test.each(OTHER_SENSE_SAMPLES[source])('keeps the other sense in "%s"', async (text, expected, forbidden) => {
            const translation = await translateSample(text);
            expect(translation).toMatch(expected);
            expect(translation).not.toMatch(forbidden);
        });
    });
});
