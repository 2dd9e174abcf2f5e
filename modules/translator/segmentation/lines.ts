import { trimRange, type TextRange } from './text-range';

/** The range covers the line's content, without indentation, e-mail quote marks and list marker. */
export interface Line extends TextRange {
    content: string;
    /** The bullet, number or heading mark, or an empty string. */
    marker: string;
    quoteDepth: number;
}

const LINE = /([^\n\r\v\f\u0085\u2028\u2029]*)(?:\r\n|[^]|$)/g;
const BULLET = String.raw`[-*+–—](?:\s+\[[ xX]\])?(?=\s)|-(?=\p{L})|[•◦▪▫‣⁃·●○■□►▶➢☐☑✓✔]\uFE0F?|#{1,6}(?=\s)|\[[ xX]\]`;
const NUMBERING = String.raw`(?:\d{1,3}(?:\.\d{1,2})*[.)]|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})\)|(?:[a-z]|[ivx]{2,4}|[IVX]{2,4})\.|\[\d{1,3}\])(?=\s)`;
const LINE_PREFIX = new RegExp(String.raw`^((?:>\s*)*)(${BULLET}|${NUMBERING})?`, 'u');
/** "A." is an initial, unless the text also has a line that starts with "B." (or "II." after "I."). */
const CAPITAL_NUMBERING = /^[A-IVX]\.(?=\s)/;
const CAPITAL_LISTS = [
    [/^[ \t]*A\.\s/m, /^[ \t]*B\.\s/m],
    [/^[ \t]*I\.\s/m, /^[ \t]*II\.\s/m],
];

function parseLine(text: string, range: TextRange, hasCapitalList: boolean): Line {
    const trimmedLine = text.slice(range.start, range.end);
    const [, quoteMarks = '', listMarker = ''] = LINE_PREFIX.exec(trimmedLine) ?? [];
    const marker = (hasCapitalList && CAPITAL_NUMBERING.exec(trimmedLine)?.[0]) || listMarker;
    const { start, end } = trimRange(text, range.start + quoteMarks.length + marker.length, range.end);
    return { start, end, content: text.slice(start, end), marker, quoteDepth: quoteMarks.split('>').length - 1 };
}

/** Returns the lines of `text` that have content, grouped into paragraphs by the lines that have none. */
export function findParagraphs(text: string): Line[][] {
    const hasCapitalList = CAPITAL_LISTS.some(patterns => patterns.every(pattern => pattern.test(text)));
    const paragraphs: Line[][] = [[]];
    for (const match of text.matchAll(LINE)) {
        const line = parseLine(text, trimRange(text, match.index, match.index + match[1].length), hasCapitalList);
        if (line.content) {
            paragraphs[paragraphs.length - 1].push(line);
        } else {
            paragraphs.push([]);
        }
    }
    return paragraphs.filter(lines => lines.length > 0);
}
