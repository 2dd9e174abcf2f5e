/**
 * Whenever the model writes a word of `avoided`, the most probable of `preferred` replaces it, and decoding continues from there.
 * Words are case-sensitive, and one that is not a single token is ignored.
 */
export interface WordSubstitution {
    avoided: string[];
    preferred: string[];
}

/** Everything that determines the model's output for one sentence. */
export interface ModelInput {
    text: string;
    /** Text that the output is forced to start with. The returned translation excludes it. */
    targetPrefix?: string;
    substitution?: WordSubstitution;
}

/**
 * Translates one sentence. Calls made in the same turn of the event loop are batched, and the first of them has priority.
 * The translation is empty when the input or the output exceeds the model's length limit: it is never cut short.
 */
export type TranslateSentence = (input: ModelInput) => Promise<string>;
