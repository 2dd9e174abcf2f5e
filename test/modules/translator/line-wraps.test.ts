import { describe, expect, test } from 'vitest';
import { listSentences } from './pipeline-support';

const PARAGRAPH =
    'Op 12 februari hebt u bij de gemeente Utrecht een vergunning aangevraagd. Dhr. J. de Vries heeft uw aanvraag beoordeeld. ' +
    'De vergunning gaat in op 1 april 2025 en kost € 112,35 per kwartaal. Bent u het niet eens met dit besluit?';

function wrapText(text: string, width: number) {
    return text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n');
}

describe('wrapped lines', () => {
    test.each([24, 30, 36, 42, 50, 60, 66, 72, 80, 100])('a paragraph wrapped at %i characters has the same sentences', width => {
        expect(listSentences(wrapText(PARAGRAPH, width))).toEqual(listSentences(PARAGRAPH));
    });

    test.each([
        ['a short sentence', 'Wij bellen u morgen\nterug.', 'Wij bellen u morgen terug.'],
        ['a list item', '1. Een paspoort of een\n   identiteitskaart', 'Een paspoort of een identiteitskaart'],
        ['a quoted e-mail', '> Gaan we morgen naar\n> de markt?', 'Gaan we morgen naar de markt?'],
        ['capitals', 'DEZE DEUR MOET ALTIJD\nGESLOTEN BLIJVEN.', 'DEZE DEUR MOET ALTIJD GESLOTEN BLIJVEN.'],
        ['a sign', 'Verboden\nte parkeren', 'Verboden te parkeren'],
    ])('the lines of %s are joined', (_, text, expected) => {
        expect(listSentences(text)).toEqual([expected]);
    });
});

describe('a line that ends in a preposition', () => {
    test('continues with a capitalized word', () => {
        expect(listSentences('It has been broken since\nMonday. Can you come?', 'en')).toEqual([
            'It has been broken since Monday.',
            'Can you come?',
        ]);
    });

    test('stays separate when it is a short heading', () => {
        expect(listSentences('Let op\nFietsen worden hier verwijderd.')).toHaveLength(2);
    });
});

describe('the lines of a sign', () => {
    test.each([
        ['nl', 'VERBODEN\nTOEGANG'],
        ['nl', 'DEZE KASSA\nIS GESLOTEN'],
        ['nl', 'Geen fietsen\ntegen het raam\nplaatsen'],
        ['en', 'NO\nENTRY'],
        ['en', 'DO NOT\nDISTURB'],
    ] as const)('%s: %j is one notice', (language, text) => {
        expect(listSentences(text, language)).toEqual([text.replaceAll('\n', ' ')]);
    });

    test.each([
        ['nl', 'KOFFIE\nTHEE\nMELK'],
        ['nl', 'SCHOENEN\nOP IS OP'],
        ['en', 'NO ENTRY\nSTAFF ONLY'],
        ['en', 'YES\nNO\nMAYBE'],
    ] as const)('%s: %j stays separate', (language, text) => {
        expect(listSentences(text, language)).toEqual(text.split('\n'));
    });
});

describe('a hyphen at the end of a line', () => {
    test.each([
        ['nl', 'verzeke-\nring', 'verzekering'],
        ['nl', 'verzeke- \r\nring', 'verzekering'],
        ['nl', 'verzeke\u00AD\nring', 'verzekering'],
        ['nl', 'VERZEKE-\nRING', 'VERZEKERING'],
        ['nl', 'Noord-\nHolland', 'Noord-Holland'],
        ['nl', 'auto-\nongeluk', 'auto-ongeluk'],
        ['nl', 'AOW-\nleeftijd', 'AOW-leeftijd'],
        ['nl', '65-\njarige', '65-jarige'],
        ['nl', 'e-\nmail', 'e-mail'],
        ['nl', 'in-\nen uitvoer', 'in- en uitvoer'],
        ['en', 'inter-\nnational', 'international'],
        ['en', 'well-\nknown', 'well-known'],
    ] as const)('%s: %j is %j', (language, text, expected) => {
        expect(listSentences(text, language)).toEqual([expected]);
    });
});

describe('separate lines', () => {
    test.each([
        ['a menu with descriptions', ['Tomatensoep 6,50', 'met room en basilicum', 'Biefstuk', 'met pepersaus']],
        [
            'a menu with long lines',
            [
                'Gebakken zalm met seizoensgroenten en aardappelen',
                'Biefstuk met pepersaus, friet en een frisse salade',
                'Vraag naar onze wijnkaart.',
            ],
        ],
        ['a shopping list', ['boodschappen', 'melk', 'twee broden', 'eieren']],
        ['an address', ['Mevrouw A. de Groot', 'Kerkstraat 12', '1017 GC Amsterdam']],
        ['a signature', ['Met vriendelijke groet,', 'Karin Bos', 'teamleider', 'Acme B.V.', 'karin@acme.nl']],
        ['a greeting and its letter', ['Hoi Tom,', 'prima, dan zie ik je morgen.']],
        ['a chat', ['hey hoe gaat het', 'kom je vanavond?', 'neem wat mee']],
        ['a form', ['Datum: 3 maart 2025', 'Onderwerp: uw aanvraag']],
    ])('the lines of %s stay separate', (_, lines) => {
        expect(listSentences(lines.join('\n'))).toEqual(lines);
    });
});
