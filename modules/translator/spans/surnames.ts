import { joinAlternatives } from '~/modules/translator/patterns';

// Pattern sources for common Dutch and Flemish surnames that are also ordinary words.

export const SURNAME_WITHOUT_PARTICLE = joinAlternatives(`
    Bakker Brouwer Dekker Jager Kok Koster Kuiper Kuipers Molenaar Schipper Smit Snijder Snijders Timmerman Vink Visser Vos Wever`);

/** A particle has a capital when no given name precedes it. In lower case, "van" may be the preposition. */
export const SURNAME_WITH_PARTICLE = `(?:De |Van (?:[Dd]e[nr]? )?)${joinAlternatives(`
    Beek Berg Boer Bosch Brink Broek Bruijn Bruin Dijk Graaf Groot Haan Haas Heuvel Jager Jong Jonge Klerk Laan Lange Leeuw Leeuwen
    Linden Meer Ridder Ruiter Smet Veen Velde Ven Vliet Vos Vries Wal Wever Wit Zwart`)}`;
