/** A SentencePiece unigram vocabulary, indexed by token id. The score is null for a control or byte piece, which text never matches. */
export interface Vocabulary {
    pieces: string[];
    scores: (number | null)[];
}

export interface Tokenizer {
    encodeText(text: string): number[];
    decodeTokens(tokenIds: number[]): string;
    /** Whether the token extends the word of the token before it. */
    continuesWord(tokenId: number): boolean;
}

export const END_TOKEN_ID = 0;

const WORD_START = '▁';
const MAX_PIECE_LENGTH = 16;
/** Lower than the score of any piece, so that bytes stand only for a character that no piece covers. */
const BYTE_FALLBACK_SCORE = -100;
const CONTROL_CHARACTERS = /[\x01-\x08\x0b\x0e-\x1f\x7f\x8f\x9f]/g;
const WORD_SEPARATORS = /[ \t\n\f\r\u1680\u200b-\u200f\u2028\u2029\u2581\ufeff\ufffd]+/;
const WORD_CHARACTER = /^\p{L}/u;

/** Applies SentencePiece's `nmt_nfkc` normalization and splits at white space. */
function splitIntoWords(text: string): string[] {
    return text.replace(CONTROL_CHARACTERS, '').normalize('NFKC').split(WORD_SEPARATORS).filter(Boolean);
}

export function createTokenizer({ pieces, scores }: Vocabulary): Tokenizer {
    const firstByteId = pieces.indexOf('<0x00>');
    const textEncoder = new TextEncoder();
    const textDecoder = new TextDecoder();
    const idsByPiece = new Map<string, number>();
    pieces.forEach((piece, id) => {
        if (scores[id] !== null) {
            idsByPiece.set(piece, id);
        }
    });

    /** Returns the split of `word` with the highest total score (Viterbi search). */
    function splitIntoPieces(word: string): string[] {
        const characters = Array.from(word);
        const bestScores = new Array<number>(characters.length + 1).fill(-Infinity);
        const bestStarts = new Array<number>(characters.length + 1).fill(0);
        bestScores[0] = 0;
        for (let start = 0; start < characters.length; start++) {
            let piece = '';
            for (let end = start + 1; end <= Math.min(characters.length, start + MAX_PIECE_LENGTH); end++) {
                piece += characters[end - 1];
                const id = idsByPiece.get(piece);
                const fallbackScore = end === start + 1 ? BYTE_FALLBACK_SCORE : -Infinity;
                const score = bestScores[start] + (id === undefined ? fallbackScore : scores[id]!);
                if (score > bestScores[end]) {
                    bestScores[end] = score;
                    bestStarts[end] = start;
                }
            }
        }
        const wordPieces: string[] = [];
        for (let end = characters.length; end > 0; end = bestStarts[end]) {
            wordPieces.push(characters.slice(bestStarts[end], end).join(''));
        }
        return wordPieces.reverse();
    }

    function encodePiece(piece: string): number[] {
        const id = idsByPiece.get(piece);
        return id === undefined ? Array.from(textEncoder.encode(piece), byte => firstByteId + byte) : [id];
    }

    function decodeBytePieces(bytePieces: string): string {
        return textDecoder.decode(Uint8Array.from(bytePieces.match(/0x../g)!, Number));
    }

    return {
        encodeText: text =>
            splitIntoWords(text)
                .flatMap(word => splitIntoPieces(WORD_START + word))
                .flatMap(encodePiece),
        decodeTokens: tokenIds =>
            tokenIds
                .map(id => pieces[id])
                .join('')
                .replace(/(<0x[0-9A-F]{2}>)+/g, decodeBytePieces)
                .replaceAll(WORD_START, ' ')
                .trim(),
        continuesWord: tokenId => WORD_CHARACTER.test(pieces[tokenId]),
    };
}
