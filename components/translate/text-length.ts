const MAX_SHORT_TEXT_LENGTH = 160;
const MAX_SHORT_TEXT_LINE_COUNT = 5;

/** A long text is set in reading type, and its source box can collapse. */
export function isLongText(text: string): boolean {
    return text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > MAX_SHORT_TEXT_LINE_COUNT;
}
