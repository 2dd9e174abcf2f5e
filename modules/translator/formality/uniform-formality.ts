import type { Formality } from '~/modules/language';
import { detectFormality, matchesFormality } from './detect-formality';

/** Translates the sentence at `index`, steered to `formality` when that is given. */
export type TranslateAtIndex = (index: number, formality?: Formality) => Promise<string>;

const SECOND_PERSON = /\b(?:you|your|yours|yourself|u|ur|ya)\b(?![.-]\w)/i;
const FORMAL_REGISTER =
    /^(?:dear (?:sir|madam|mrs?|ms|miss|dr|prof|customer|client|guest|resident|passenger)|to whom it may|yours (?:sincerely|faithfully)|sincerely,)|(?:^|, )(?:sir|madam|ma'am|officer)[,.!?]/i;
const INFORMAL_REGISTER =
    /^(?:hey|hiya|yo|love,$|lots of love)(?![a-z])|, (?:mate|dude|bro|buddy|honey|darling|sweetie|mum|mom|dad)[,.!?]/i;

function inferFormality(englishSentences: string[]): Formality | undefined {
    if (englishSentences.some(sentence => FORMAL_REGISTER.test(sentence))) {
        return 'formal';
    }
    return englishSentences.some(sentence => INFORMAL_REGISTER.test(sentence)) ? 'informal' : undefined;
}

async function findFirstFormality(drafts: Promise<string>[]): Promise<Formality | undefined> {
    for (const draft of drafts) {
        const formality = detectFormality(await draft);
        if (formality) {
            return formality;
        }
    }
    return undefined;
}

/**
 * Starts the translation of all `englishSentences` and gives them one form of address: `requestedFormality`, or else the one that a
 * greeting or title implies, or else the first one that the model chooses. Only a sentence in the other form is translated again.
 */
export function translateWithUniformFormality(
    englishSentences: string[],
    requestedFormality: Formality | undefined,
    translateAtIndex: TranslateAtIndex,
): Promise<string>[] {
    const knownFormality = requestedFormality ?? inferFormality(englishSentences);
    const drafts = englishSentences.map((sentence, index) =>
        translateAtIndex(index, SECOND_PERSON.test(sentence) ? knownFormality : undefined),
    );
    let firstFormality: Promise<Formality | undefined> | undefined;
    return drafts.map(async (pendingDraft, index) => {
        const draft = await pendingDraft;
        if (detectFormality(draft) === undefined) {
            return draft;
        }
        const formality = knownFormality ?? (await (firstFormality ??= findFirstFormality(drafts)));
        return matchesFormality(draft, formality) ? draft : translateAtIndex(index, formality);
    });
}
