/** Increases when an app that reads the previous format could no longer read the pack's files. */
export const PACK_FORMAT_VERSION = 1;

/** The directory of the files that `createLexicon` reads. It has no subdirectories. */
export const PACK_LEXICON_DIRECTORY = 'lexicon';
/** The directory of the neural model's files. A `basic` pack does not have it. */
export const PACK_MODEL_DIRECTORY = 'models';
export const PACK_NOTICES_FILE = 'NOTICES.txt';
