import { chooseIndefiniteArticle } from '~/modules/translator/indefinite-article';
import { hasLetters, matchLetterCase } from '~/modules/translator/letter-case';
import { escapeRegExp, findWholeMatch } from '~/modules/translator/patterns';

/** A part of a sentence whose translation is known before the model runs. */
export interface ProtectedSpan {
    translation: string;
    /** Whether `translation` keeps its own letter case, as an address does, instead of following the sentence's. */
    isVerbatim?: boolean;
    /** What the model first gets in place of the span, since real words give better grammar. Without it, it gets the placeholder. */
    inlineText?: string;
    /** Pattern source for the forms that the model may give `inlineText`. By default it has to copy it. */
    outputPattern?: string;
}

/** Registers `span` and returns the text that stands in for it. */
export type ProtectSpan = (span: ProtectedSpan) => string;

/** The protected spans of one sentence. In masked text each is a placeholder such as `ZX1`, which the model copies. */
export class SpanTable {
    private readonly spans: ProtectedSpan[] = [];
    private readonly placeholderPattern: RegExp;
    private readonly prefix: string;

    /** Lengthens the prefix until `sentence` does not contain it, so that no text of the user reads as a placeholder. */
    constructor(sentence: string) {
        const collisionLengths = sentence.match(/ZXQ*/gi)?.map(collision => collision.length) ?? [];
        this.prefix = 'ZX'.padEnd(Math.max(0, ...collisionLengths) + 1, 'Q');
        this.placeholderPattern = new RegExp(`${this.prefix}(\\d+)`, 'g');
    }

    /** A span may enclose the placeholders of earlier spans. */
    readonly protectSpan: ProtectSpan = span => {
        this.spans.push({ ...span, translation: this.replacePlaceholders(span.translation, inner => inner.translation) });
        return this.prefix + this.spans.length;
    };

    /** Returns whether `maskedText` has letters outside its placeholders. */
    hasTranslatableText(maskedText: string): boolean {
        return hasLetters(this.removePlaceholders(maskedText));
    }

    removePlaceholders(maskedText: string): string {
        return this.replacePlaceholders(maskedText, () => '');
    }

    insertInlineTexts(maskedText: string): string {
        return this.replacePlaceholders(maskedText, span => span.inlineText);
    }

    /** Turns what the model made of the inline texts of `maskedSource` back into placeholders. */
    maskInlineTexts(maskedSource: string, output: string): string {
        let maskedOutput = output;
        for (const placeholder of this.listPlaceholders(maskedSource)) {
            const { inlineText, outputPattern } = this.spans[Number(placeholder.slice(this.prefix.length)) - 1];
            const match = inlineText && findWholeMatch(maskedOutput, outputPattern ?? escapeRegExp(inlineText));
            if (match) {
                maskedOutput = maskedOutput.slice(0, match.start) + placeholder + maskedOutput.slice(match.end);
            }
        }
        return maskedOutput;
    }

    hasSamePlaceholders(maskedSource: string, maskedOutput: string): boolean {
        return this.listPlaceholders(maskedSource).sort().join() === this.listPlaceholders(maskedOutput).sort().join();
    }

    /** Replaces every placeholder. `adaptText` sees the translated spans but not the verbatim ones. */
    restoreSpans(maskedText: string, adaptText: (text: string) => string): string {
        const adaptedText = adaptText(this.replacePlaceholders(maskedText, span => (span.isVerbatim ? undefined : span.translation)));
        return this.replacePlaceholders(adaptedText, span => span.translation);
    }

    /** Chooses between "a" and "an" before each placeholder of English `maskedText` by the word that will replace it. */
    correctEnglishArticles(maskedText: string): string {
        return maskedText.replace(/\b([Aa])n? (?=([A-Z]+\d+))/g, (article, initial: string, placeholder: string) => {
            const word = this.replacePlaceholders(placeholder, span => (span.isVerbatim ? undefined : span.translation));
            return word === placeholder ? article : `${matchLetterCase(initial, chooseIndefiniteArticle(word))} `;
        });
    }

    private listPlaceholders(maskedText: string): string[] {
        return maskedText.match(this.placeholderPattern) ?? [];
    }

    private replacePlaceholders(maskedText: string, getText: (span: ProtectedSpan) => string | undefined): string {
        if (this.spans.length === 0) {
            return maskedText;
        }
        return maskedText.replace(this.placeholderPattern, (placeholder, number: string) => {
            const span = this.spans[Number(number) - 1];
            return (span && getText(span)) ?? placeholder;
        });
    }
}
