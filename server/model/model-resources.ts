import type { Direction } from '~/modules/language';
import type { Resource } from '../resources/fetch-resource';

const BASE_URL = 'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/models';
const EN_NL_RUN = 'en-nl/retrain_hr_fix_names_fR8XhBiBQniIbi4I_ebJ2Q';
const NL_EN_RUN = 'nl-en/retrain_hr_JbTCb42HREGvK8d6aOCjFQ';

function createResource(trainingRun: string, file: string, sha256: string): Resource {
    return { file, url: `${BASE_URL}/${trainingRun}/exported/${file}`, sha256, isHashUncompressed: true };
}

/** Mozilla's Firefox Translations "base-memory" models. */
export const MODEL_RESOURCES: Record<Direction, Resource> = {
    'en-nl': createResource(
        EN_NL_RUN,
        'model.ennl.intgemm.alphas.bin.gz',
        '7e8402da61972dc2fdcf7147c7f1e12f7916a6d9349514ee7a731288357575a9',
    ),
    'nl-en': createResource(
        NL_EN_RUN,
        'model.nlen.intgemm.alphas.bin.gz',
        'ff987741ff15a5d94fff16cbef28f2b0a85a6e9547d982fad60ac09d16d11270',
    ),
};

export const VOCABULARY_RESOURCE = createResource(
    NL_EN_RUN,
    'vocab.nlen.spm.gz',
    'c09588ca5662b230ed65bd39a07f58d9f7dd21c3a19e4aeb1bff39bf3b297c56',
);
