import type { GlossaryData } from '../glossary-data';
import grammar from './grammar/nl.json';
import dishes from './nl/dishes.json';
import signs from './nl/signs.json';
import topics from './topics/nl.json';

export const DUTCH_DATA: GlossaryData = {
    entriesByDomain: {
        dishes,
        signs,
    },
    grammar,
    topics,
};
