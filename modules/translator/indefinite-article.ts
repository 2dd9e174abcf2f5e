const VOWEL_SOUND = /^(?!eu|one|uni(?!n)|u[rst][aeiu])(?:[aeiou]|hour|honest)/i;

/** Returns the English indefinite article before `word`. */
export function chooseIndefiniteArticle(word: string): 'a' | 'an' {
    return VOWEL_SOUND.test(word) ? 'an' : 'a';
}
