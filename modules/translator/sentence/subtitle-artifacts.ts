const MAX_SHORT_LENGTH = 40;
const DASH = /[-–—]/;
const SENTENCE_BREAK = /(?<=[.!?])(?<!\b(?:Mrs?|Ms|Dr|St|[A-Za-z]|[Dd]hr)\.) (?:- )?(?=[A-Z])/;
const REPEATED_ANSWER = /^(.{2,}?)(,? \1)+(?=[.!?,]*$)/i;

function normalizePhrase(phrase: string): string {
    return phrase.toLowerCase().replace(/[.!?]+$/, '');
}

/** Removes what the model learned from subtitles: dialogue dashes, and short answers said twice ("No, no. No."). */
export function removeSubtitleArtifacts(sourceText: string, output: string): string {
    const undashedOutput = DASH.test(sourceText[0]) ? output : output.replace(/^[-–—] ?/, '');
    if (sourceText.length > MAX_SHORT_LENGTH || /[.!?:;] /.test(sourceText)) {
        return undashedOutput;
    }
    const sourceWords = normalizePhrase(sourceText).split(/,? /);
    // A source with a comma may rightly become two sentences.
    const sentences = undashedOutput.split(SENTENCE_BREAK).slice(0, sourceWords.length <= 2 ? sourceText.split(',').length : undefined);
    const distinctSentences = sentences.filter(
        (sentence, index) => !sentences.slice(0, index).some(earlier => normalizePhrase(earlier).includes(normalizePhrase(sentence))),
    );
    // "Ja, ja" says its word twice, and so may its translation.
    const repetitionCount = Math.floor(sourceWords.length / new Set(sourceWords).size) - 1;
    return distinctSentences
        .join(' ')
        .replace(REPEATED_ANSWER, (_, answer: string, repetition: string) => answer + repetition.repeat(repetitionCount));
}
