const PICTOGRAPH = String.raw`[\u{1F000}-\u{1FAFF}\u2190-\u21FF\u231A-\u23FF\u25A0-\u27BF\u2B00-\u2BFF]|[\d#*]\uFE0F?\u20E3`;
const MODIFIER = String.raw`[\u200D\uFE0E\uFE0F\u{E0020}-\u{E007F}]`;

/** Pattern source, for the `u` flag, of adjacent emoji, arrows and dingbats, including ZWJ sequences, skin tones, flags and keycaps. */
export const EMOJI_RUN = `(?:(?:${PICTOGRAPH})${MODIFIER}*)+`;
