import type { Language } from '~/modules/language';
import { createWordSet } from './word-set';

/** Frequent words that the other language lacks or hardly uses. Shared spellings ("is", "in", "we", "was", "want", "of") are left out. */
export const COMMON_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet(`
        the and to that it you your for with are were be have has this these those they them their there she his him what where when who
        why how which not no yes do does did don't doesn't didn't can can't could would should will won't i i'm i'll i've i'd it's that's
        you're what's where's let's my our us at on from by about but or if some any much many very please thank thanks hello goodbye good
        morning evening night today tomorrow yesterday here now need know think go going get see come take make give say said speak
        understand look one two three four five six seven eight nine time day people house train only also just than then because after
        before out up off other more first new nice right left closed welcome love money cheap buy pay eat bill keep until without
        dear too like happy birthday excuse always never again work year street road near next last chicken cheese bread milk coffee tea
        wine soup fish eggs breakfast dinner car bike shop doctor hospital friend child children free lost wait call find tell old big
        small great well really something nothing everything floor wrong sure maybe`),
    nl: createWordSet(`
        de het een en ik je jij jou jouw uw hij zij ze wij jullie hun mijn zijn haar ons onze niet geen ja nee dat dit deze er hier
        daar wat waar wanneer wie waarom hoe hoeveel welke op aan voor naar bij uit om te tot als maar ook nog wel toch omdat mij
        waren heb hebt heeft hebben wordt worden werd kan kun kunt kunnen wil willen moet moeten mag zal zou zullen ga gaat
        gaan kom komt komen doen doet weet zie zien spreek spreekt graag alstublieft alsjeblieft dank bedankt dankjewel hallo hoi doei
        goed goede goedemorgen goedemiddag goedenavond ziens morgen vandaag gisteren vanavond nu altijd nooit veel erg twee drie vier vijf
        zes zeven acht negen tien één uur tijd dag jaar mensen huis trein fiets alleen lekker leuk mooi nieuwe verboden gesloten welkom
        rekening kost betalen eten zonder geachte beste heer meneer mevrouw groet groeten neem wacht vanaf prijs totaal koffie thee bier
        wijn kaas brood melk kip soep vis ontbijt winkel dokter ziek kinderen vriend rechts misschien iets niets alles echt klein groot
        elke werk weg zo hoor gratis ingang uitgang gemeente`),
};

/** Words that are frequent in one language, but also exist in the other. */
export const SHARED_WORDS: Record<Language, ReadonlySet<string>> = {
    en: createWordSet('a an as so am he all name'),
    nl: createWordSet('van met die dan ben bent wilt u al heel'),
};
