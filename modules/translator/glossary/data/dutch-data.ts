import type { GlossaryData } from '../glossary-data';
import grammar from './grammar/nl.json';
import abbreviations from './nl/abbreviations.json';
import bakery from './nl/bakery.json';
import banking from './nl/banking.json';
import benefits from './nl/benefits.json';
import culture from './nl/culture.json';
import cycling from './nl/cycling.json';
import debtCollection from './nl/debt-collection.json';
import dishes from './nl/dishes.json';
import drinks from './nl/drinks.json';
import flemish from './nl/flemish.json';
import health from './nl/health.json';
import housing from './nl/housing.json';
import idioms from './nl/idioms.json';
import insurance from './nl/insurance.json';
import letters from './nl/letters.json';
import menu from './nl/menu.json';
import municipality from './nl/municipality.json';
import phrases from './nl/phrases.json';
import publicTransport from './nl/public-transport.json';
import road from './nl/road.json';
import school from './nl/school.json';
import shopping from './nl/shopping.json';
import signs from './nl/signs.json';
import snacks from './nl/snacks.json';
import tax from './nl/tax.json';
import timeAndWeather from './nl/time-and-weather.json';
import utilities from './nl/utilities.json';
import words from './nl/words.json';
import work from './nl/work.json';
import topics from './topics/nl.json';

export const DUTCH_DATA: GlossaryData = {
    entriesByDomain: {
        abbreviations,
        bakery,
        banking,
        benefits,
        culture,
        cycling,
        debtCollection,
        dishes,
        drinks,
        flemish,
        health,
        housing,
        idioms,
        insurance,
        letters,
        menu,
        municipality,
        phrases,
        publicTransport,
        road,
        school,
        shopping,
        signs,
        snacks,
        tax,
        timeAndWeather,
        utilities,
        words,
        work,
    },
    grammar,
    topics,
};
