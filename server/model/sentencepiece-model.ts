import { parse } from 'protobufjs';
import type { Vocabulary } from '~/modules/translator/neural/tokenizer';

const NORMAL_PIECE_TYPE = 1;
const SCHEMA = `
    message Piece { optional string text = 1; optional float score = 2; optional int32 type = 3 [default = ${NORMAL_PIECE_TYPE}]; }
    message Model { repeated Piece pieces = 1; }`;

interface Piece {
    text: string;
    score: number;
    type: number;
}

export function parseSentencePieceModel(file: Uint8Array): Vocabulary {
    const modelType = parse(SCHEMA).root.lookupType('Model');
    const pieces: Piece[] = modelType.toObject(modelType.decode(file), { defaults: true }).pieces;
    return {
        pieces: pieces.map(piece => piece.text),
        scores: pieces.map(piece => (piece.type === NORMAL_PIECE_TYPE ? piece.score : null)),
    };
}
