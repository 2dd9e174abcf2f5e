import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '~/modules/language';
import { en } from './translation/en';
import { nl } from './translation/nl';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

/** Returns the first of the phone's preferred languages that the interface has, or English. */
export function getSystemLanguage(): Language {
    const languageCodes = getLocales().map(locale => locale.languageCode);
    return languageCodes.find(code => code === 'en' || code === 'nl') ?? 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { en, nl },
    lng: getSystemLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escapes would be shown literally.
    interpolation: { escapeValue: false },
});
