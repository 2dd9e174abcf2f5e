import { writePack } from './write-pack';

const [outputDirectory, lexiconDirectory, modelDirectory] = process.argv.slice(2);
writePack(outputDirectory, { lexiconDirectory, modelDirectory });
