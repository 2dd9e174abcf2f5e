import type { ModelInput } from './model-input';
import { END_TOKEN_ID, type Tokenizer } from './tokenizer';

const MAX_SOURCE_TOKENS = 256;
const OUTPUT_LENGTH_FACTOR = 2;
const OUTPUT_LENGTH_MARGIN = 16;

/** The source tokens of one sentence and the output tokens decoded so far. */
export class Hypothesis {
    readonly sourceIds: number[];
    readonly outputIds: number[] = [];
    private readonly preferredIds: number[];
    private readonly avoidedIds: number[];
    private readonly prefixIds: number[];
    /** Set while the last output token is an avoided one, which may still turn out to start a longer word. */
    private replacementId?: number;
    private isComplete = false;

    constructor(
        { text, targetPrefix = '', substitution }: ModelInput,
        private readonly tokenizer: Tokenizer,
    ) {
        this.sourceIds = [...tokenizer.encodeText(text), END_TOKEN_ID];
        this.prefixIds = tokenizer.encodeText(targetPrefix);
        this.preferredIds = this.encodeSingleTokenWords(substitution?.preferred);
        this.avoidedIds = this.encodeSingleTokenWords(substitution?.avoided);
    }

    get isFinished(): boolean {
        const maxOutputLength = this.prefixIds.length + OUTPUT_LENGTH_FACTOR * this.sourceIds.length + OUTPUT_LENGTH_MARGIN;
        return this.isComplete || this.sourceIds.length > MAX_SOURCE_TOKENS || this.outputIds.length > maxOutputLength;
    }

    /** The tokens after which decoding must pause, or whose scores `advance` needs. */
    get watchedIds(): number[] {
        return [END_TOKEN_ID, ...this.avoidedIds, ...this.preferredIds];
    }

    /** Whether `advance` may overrule the model's next token. */
    get isConstrained(): boolean {
        return this.replacementId !== undefined || this.outputIds.length < this.prefixIds.length;
    }

    /** Applies one decoder step. On `repeat`, the step's input token was replaced, and the step must run again from its previous state. */
    advance(bestId: number, getScore: (tokenId: number) => number): 'continue' | 'repeat' {
        const { replacementId, outputIds, prefixIds } = this;
        this.replacementId = undefined;
        if (replacementId !== undefined && !this.tokenizer.continuesWord(bestId)) {
            outputIds[outputIds.length - 1] = replacementId;
            return 'repeat';
        }
        if (outputIds.length < prefixIds.length) {
            outputIds.push(prefixIds[outputIds.length]);
        } else if (bestId === END_TOKEN_ID) {
            this.isComplete = true;
        } else {
            outputIds.push(bestId);
            if (this.avoidedIds.includes(bestId)) {
                this.replacementId = [...this.preferredIds].sort((a, b) => getScore(b) - getScore(a))[0];
            }
        }
        return 'continue';
    }

    getTranslation(): string {
        return this.isComplete ? this.tokenizer.decodeTokens(this.outputIds.slice(this.prefixIds.length)) : '';
    }

    private encodeSingleTokenWords(words: string[] = []): number[] {
        return words
            .map(word => this.tokenizer.encodeText(word))
            .filter(tokenIds => tokenIds.length === 1)
            .flat();
    }
}
