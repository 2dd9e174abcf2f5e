import escapeHtml from 'escape-html';
import sharp from 'sharp';

/** A text with the position of the start of its baseline. */
export type PositionedText = [text: string, x: number, y: number];

/** Returns a white image of 1000 by 500 pixels with black text, and with `svgElements` behind the text. */
export function renderTextImage(texts: PositionedText[], svgElements = '') {
    const elements = texts.map(([text, x, y]) => `<text x="${x}" y="${y}">${escapeHtml(text)}</text>`);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="500" font-family="Liberation Sans" font-size="30">
        <rect width="1000" height="500" fill="white"/>${svgElements}${elements.join('')}</svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}
