import { expect, test } from 'vitest';
import { buildDutchParadigm } from '~/server/lexicon/build/morphology/dutch-morphology';
import { buildEnglishParadigm } from '~/server/lexicon/build/morphology/english-morphology';
import { indexKnownForms } from '~/server/lexicon/build/morphology/paradigm';
import { readCore } from '~/server/lexicon/build/sources/core';

const { forms } = readCore();

test.each([
    ['wandelen', 'verb', { firstPerson: 'wandel', thirdPerson: 'wandelt', pastPlural: 'wandelden' }],
    ['geven', 'verb', { firstPerson: 'geef', thirdPerson: 'geeft', pastPlural: 'gaven' }],
    ['zitten', 'verb', { firstPerson: 'zit', thirdPerson: 'zit', pastPlural: 'zaten' }],
    ['kiezen', 'verb', { firstPerson: 'kies', pastPlural: 'kozen' }],
    ['beginnen', 'verb', { pastPlural: 'begonnen' }],
    ['opstaan', 'verb', { firstPerson: 'sta op', thirdPerson: 'staat op', participle: 'opgestaan' }],
    ['nodig hebben', 'verb', { thirdPerson: 'heeft nodig', participle: 'nodig gehad' }],
    ['zich voorstellen', 'verb', { firstPerson: 'stel me voor' }],
    ['laten zien', 'verb', { past: 'liet zien', participle: 'laten zien' }],
    ['groot', 'adjective', { attributive: 'grote', comparative: 'groter', superlative: 'grootst' }],
    ['dik', 'adjective', { attributive: 'dikke' }],
    ['lief', 'adjective', { attributive: 'lieve' }],
    ['duur', 'adjective', { attributive: 'dure', comparative: 'duurder' }],
    ['rustig', 'adjective', { attributive: 'rustige' }],
    ['houten', 'adjective', { attributive: 'houten' }],
] as const)('inflects the Dutch %j', (lemma, partOfSpeech, expected) => {
    expect(buildDutchParadigm(lemma, partOfSpeech, indexKnownForms(forms.nl))).toMatchObject(expected);
});

test.each([
    ['stop', 'verb', { past: 'stopped', presentParticiple: 'stopping' }],
    ['visit', 'verb', { past: 'visited' }],
    ['prefer', 'verb', { past: 'preferred' }],
    ['try', 'verb', { past: 'tried', thirdPerson: 'tries', presentParticiple: 'trying' }],
    ['die', 'verb', { past: 'died', presentParticiple: 'dying' }],
    ['be', 'verb', { thirdPerson: 'is', presentParticiple: 'being' }],
    ['go out', 'verb', { past: 'went out', thirdPerson: 'goes out' }],
    ['city', 'noun', { plural: 'cities' }],
    ['date of birth', 'noun', { plural: 'dates of birth' }],
    ['policewoman', 'noun', { plural: 'policewomen' }],
    ['human', 'noun', { plural: 'humans' }],
    ['big', 'adjective', { comparative: 'bigger' }],
    ['expensive', 'adjective', { comparative: 'more expensive' }],
] as const)('inflects the English %j', (lemma, partOfSpeech, expected) => {
    expect(buildEnglishParadigm(lemma, partOfSpeech, indexKnownForms(forms.en))).toMatchObject(expected);
});
