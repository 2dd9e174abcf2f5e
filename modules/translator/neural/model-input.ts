/** Whenever the model's next word is one of `avoided`, the most probable of `preferred` is emitted instead. Words are case-sensitive. */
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

/** Translates one sentence. Calls made in the same turn of the event loop are batched, and the first of them has priority. */
export type TranslateSentence = (input: ModelInput) => Promise<string>;
