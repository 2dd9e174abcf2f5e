import type { NewTranslation } from '~/db/schemas/translation';

export function buildTranslation(fields: Partial<NewTranslation> = {}): NewTranslation {
    return {
        sourceLang: 'en',
        targetLang: 'nl',
        sourceText: 'Where is the station?',
        resultText: 'Waar is het station?',
        mode: 'text',
        engine: 'online',
        isApproximate: false,
        ...fields,
    };
}
