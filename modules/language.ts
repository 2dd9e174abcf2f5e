import { z } from 'zod';

export const languageSchema = z.enum(['en', 'nl']);
export type Language = z.infer<typeof languageSchema>;

export const directionSchema = z.enum(['en-nl', 'nl-en']);
export type Direction = z.infer<typeof directionSchema>;

/** The Dutch form of address: `formal` is "u", `informal` is "je". */
export const formalitySchema = z.enum(['formal', 'informal']);
export type Formality = z.infer<typeof formalitySchema>;

export interface LanguagePair {
    source: Language;
    target: Language;
}

export function getOtherLanguage(language: Language): Language {
    return language === 'en' ? 'nl' : 'en';
}

export function getDirection(source: Language): Direction {
    return source === 'en' ? 'en-nl' : 'nl-en';
}

export function getLanguagePair(direction: Direction): LanguagePair {
    return direction === 'en-nl' ? { source: 'en', target: 'nl' } : { source: 'nl', target: 'en' };
}
