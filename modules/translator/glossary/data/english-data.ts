import type { GlossaryData } from '../glossary-data';
import abbreviations from './en/abbreviations.json';
import dailyLife from './en/daily-life.json';
import food from './en/food.json';
import idioms from './en/idioms.json';
import phrases from './en/phrases.json';
import signs from './en/signs.json';
import travel from './en/travel.json';
import words from './en/words.json';
import grammar from './grammar/en.json';
import topics from './topics/en.json';

export const ENGLISH_DATA: GlossaryData = {
    entriesByDomain: {
        abbreviations,
        dailyLife,
        food,
        idioms,
        phrases,
        signs,
        travel,
        words,
    },
    grammar,
    topics,
};
