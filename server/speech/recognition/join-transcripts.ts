/** Whisper learned from subtitles, and describes sounds as they do: "[Music]", "(hoest)", "*gelach*", "♪". */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|(?<!\S)\*+[^*]+\*+|[♪♫]/gu;

/** Joins the transcripts of consecutive segments, without what nobody said. */
export function joinTranscripts(transcripts: string[]): string {
    return transcripts
        .map(transcript => transcript.replace(SOUND_ANNOTATION, ' '))
        .filter(transcript => /[\p{L}\p{N}]/u.test(transcript))
        .join(' ')
        .replace(/\s+/g, ' ')
        .trim();
}
