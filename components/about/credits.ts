export const MODEL_CREDITS = [
    {
        purpose: 'translation',
        source: 'Firefox Translations, Mozilla',
        license: 'MPL 2.0',
        url: 'https://github.com/mozilla/firefox-translations-models',
    },
    { purpose: 'transcription', source: 'Whisper, OpenAI', license: 'MIT', url: 'https://github.com/openai/whisper' },
    { purpose: 'voiceActivity', source: 'Silero VAD', license: 'MIT', url: 'https://github.com/snakers4/silero-vad' },
    { purpose: 'dutchVoice', source: 'Piper, rdh', license: 'CC0', url: 'https://github.com/rhasspy/piper' },
    { purpose: 'englishVoice', source: 'Piper, LibriTTS', license: 'CC BY 4.0', url: 'https://github.com/rhasspy/piper' },
    { purpose: 'ocr', source: 'Tesseract', license: 'Apache 2.0', url: 'https://github.com/tesseract-ocr/tesseract' },
] as const;

export const DATA_CREDITS = [
    { purpose: 'dutchWords', source: 'Wiktionary, kaikki.org (Tatu Ylonen)', license: 'CC BY-SA 4.0', url: 'https://en.wiktionary.org' },
    {
        purpose: 'englishWords',
        source: 'Wiktionary, Matthias Buchmeier',
        license: 'CC BY-SA 3.0',
        url: 'https://github.com/open-dsl-dict/wiktionary-dict',
    },
    { purpose: 'examples', source: 'Tatoeba, manythings.org', license: 'CC BY 2.0 FR', url: 'https://tatoeba.org' },
    { purpose: 'dutchForms', source: 'UniMorph', license: 'CC BY-SA 3.0', url: 'https://github.com/unimorph/nld' },
    { purpose: 'englishForms', source: 'Michal Měchura', license: 'ODbL 1.0', url: 'https://github.com/michmech/lemmatization-lists' },
    { purpose: 'pronunciation', source: 'Wiktionary, WikiPron', license: 'CC BY-SA', url: 'https://github.com/CUNY-CL/wikipron' },
    { purpose: 'frequencies', source: 'Hermit Dave', license: 'CC BY-SA 4.0', url: 'https://github.com/hermitdave/FrequencyWords' },
] as const;

export type Credit = (typeof MODEL_CREDITS | typeof DATA_CREDITS)[number];
