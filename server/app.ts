import { getOtherLanguage } from '~/modules/language';
import { Capability } from './capability';
import type { Config } from './config';
import { registerHealthRoutes } from './health-routes';
import { createHttpApp, type HttpApp } from './http/http-app';
import { registerDictionaryRoutes, type TranslateWithModel } from './lexicon/dictionary-routes';
import { prepareLexicon } from './lexicon/prepare-lexicon';
import { LlmClient } from './llm/llm-client';
import { createLlmEngine } from './llm/llm-engine';
import { prepareModels } from './model/prepare-models';
import { registerOcrRoutes } from './ocr/ocr-routes';
import { prepareOcr } from './ocr/prepare-ocr';
import { registerPackRoutes } from './pack/pack-routes';
import { preparePack } from './pack/prepare-pack';
import { createServerContext } from './server-context';
import type { SpeechResources } from './speech/models/speech-resources';
import { registerSpeechRoutes } from './speech/speech-routes';
import { prepareSynthesis, prepareTranscription } from './speech/speech-services';
import { prepareTranslation } from './translation/prepare-translation';
import { registerTranslateRoutes } from './translation/translate-routes';
import { collectLines, createMachineEngine, joinResults } from './translation/translation-engine';

/** Composes the backend. It can listen at once: its capabilities are prepared in the background. */
export async function createApp(config: Config, speechResources?: SpeechResources): Promise<HttpApp> {
    const app = await createHttpApp(config);
    const context = createServerContext(app, config);

    const models = prepareModels(context);
    const lexicon = prepareLexicon(context);
    const pool = models.then(modelDirectory => prepareTranslation(context, modelDirectory));
    const pack = Promise.all([lexicon, models.catch(() => undefined)]).then(inputs => preparePack(context, ...inputs));

    const translation = new Capability('translation', pool, app.log);
    const dictionary = new Capability('dictionary', lexicon, app.log);
    const offlinePack = new Capability('offlinePack', pack, app.log);
    const ocr = new Capability('ocr', prepareOcr(context), app.log);

    // The speech models are large, so their download waits until translation no longer needs the bandwidth.
    const recognizer = translation.settled.then(() => prepareTranscription(context, speechResources));
    const synthesizer = translation.settled.then(() => prepareSynthesis(context, speechResources));
    const transcription = new Capability('transcription', recognizer, app.log);
    const synthesis = new Capability('synthesis', synthesizer, app.log);

    const machineEngine = createMachineEngine(translation, dictionary);
    const llmClient = config.LLM_BASE_URL && config.LLM_MODEL ? new LlmClient(config.LLM_BASE_URL, config.LLM_MODEL, app.log) : undefined;
    const translateWithModel: TranslateWithModel = async (text, source, signal) =>
        translation.status === 'ready'
            ? joinResults(await collectLines(machineEngine, { text, source, target: getOtherLanguage(source) }, signal))
            : undefined;

    registerHealthRoutes(app, [translation, dictionary, offlinePack, ocr, transcription, synthesis], llmClient);
    registerTranslateRoutes(app, llmClient ? createLlmEngine(llmClient, machineEngine) : machineEngine);
    registerDictionaryRoutes(app, dictionary, translateWithModel);
    registerPackRoutes(app, offlinePack);
    registerOcrRoutes(app, ocr);
    registerSpeechRoutes(app, transcription, synthesis);
    return app;
}
