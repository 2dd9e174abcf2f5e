// Run with tsx. Translates the JSON request in the first argument with the server's runtime, which Jest's sandbox cannot load.
import { getDirection } from '~/modules/language';
import { translateText } from '~/modules/translator/translate-text';
import { loadTestEngine, prepareTestModels } from './neural-model';

async function printReferenceTranslation() {
    const request = JSON.parse(process.argv[2]);
    const engine = await loadTestEngine();
    const result = await translateText(request, engine.createTranslator(getDirection(request.source)));
    console.log(JSON.stringify({ modelDirectory: await prepareTestModels(), result }));
}

void printReferenceTranslation();
