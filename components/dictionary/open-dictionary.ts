import { router } from 'expo-router';
import type { Language } from '~/modules/language';

export function openDictionary(word: string, lang: Language): void {
    router.push({ pathname: '/dictionary', params: { word, lang } });
}
