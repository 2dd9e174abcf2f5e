import type { GlossaryData } from '../glossary-data';
import idioms from './en/idioms.json';
import grammar from './grammar/en.json';
import topics from './topics/en.json';

export const ENGLISH_DATA: GlossaryData = {
    entriesByDomain: {
        idioms,
    },
    grammar,
    topics,
};
