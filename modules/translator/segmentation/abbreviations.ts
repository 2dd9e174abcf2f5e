import type { Language } from '~/modules/language';
import { createWordSet } from '~/modules/translator/word-set';

/**
 * - `prefix`: introduces what follows, so it never ends a sentence ("dhr.", "bijv.").
 * - `numberPrefix`: an abbreviation before a number, and otherwise an ordinary word ("No. 5", "Sat. 3 May").
 * - `ambiguous`: may be the last word of a sentence ("etc.", "B.V.", an initial).
 */
export type AbbreviationKind = 'prefix' | 'numberPrefix' | 'ambiguous';

const TITLES = 'mr mrs ms mx dr prof dhr mevr mw mej drs ir ing ds mgr jhr st sint';

const ABBREVIATIONS: Record<Language, Record<AbbreviationKind, ReadonlySet<string>>> = {
    en: {
        prefix: createWordSet(`
            ${TITLES} messrs rev hon gov sen sens rep reps gen col lt sgt capt cpl maj adm det insp supt pres fr mt e.g i.e cf vs viz approx attn
            incl excl esp`),
        numberPrefix: createWordSet('no nos art fig sec vol ch pp para ref tel ext est apt rm ca mar sat sun wed'),
        ambiguous: createWordSet(`
            etc inc ltd co corp bros jr sr dept univ assn ave blvd rd ln sq ft lb lbs oz tsp tbsp hr hrs min mins max misc govt appt
            jan feb apr jun jul aug sep sept oct nov dec mon tue tues thu thur thurs fri calif fla`),
    },
    nl: {
        prefix: createWordSet(`
            ${TITLES} hr fam fa bijv bv bijz ca incl excl evt zgn resp vnl nl vs afd afz betr vgl ong gem t.a.v o.a o.m i.v.m m.b.t t.o.v
            o.v.v d.w.z i.p.v m.u.v m.i.v n.a.v t.b.v t.n.v t.w.v d.m.v m.b.v a.d.h.v o.b.v i.s.m o.l.v t.h.v t.g.v i.c.m m.a.w d.d v.a`),
        numberPrefix: createWordSet('no art fig hfst par ref ma di wo do vr za zo vol rek'),
        ambiguous: createWordSet(`
            enz etc nr blz pag tel jl jr sr max min mln mld mvg gr ltr pers mnd wk str ln geb overl bijl alg org dir zat zgan aub svp
            jan feb febr mrt apr jun jul aug sep sept okt nov dec`),
    },
};

/** These differ only in letter case from an abbreviation. */
const ACRONYMS = createWordSet('VS NL BV CA');

/** An initial ("J", "Th", "IJ") or letters with periods between them ("a.u.b", "U.S", "Ph.D"). */
const INITIALS = /^(?:\p{L}|Th|Chr|Ph|IJ|(?:\p{L}+-)?(?:\p{L}{1,2}\.-?)+\p{L}{1,3})$/u;

/** Classifies `word`, given without its final period. Returns undefined for an ordinary word. */
export function getAbbreviationKind(word: string, language: Language): AbbreviationKind | undefined {
    const { prefix, numberPrefix, ambiguous } = ABBREVIATIONS[language];
    const key = word.toLowerCase();
    if (ACRONYMS.has(word)) {
        return undefined;
    }
    if (prefix.has(key)) {
        return 'prefix';
    }
    if (numberPrefix.has(key)) {
        return 'numberPrefix';
    }
    return ambiguous.has(key) || INITIALS.test(word) ? 'ambiguous' : undefined;
}
