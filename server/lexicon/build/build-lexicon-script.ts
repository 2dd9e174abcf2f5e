import { writeLexicon } from './write-lexicon';

const [outputDirectory, sourceDirectory] = process.argv.slice(2);
writeLexicon(outputDirectory, sourceDirectory);
