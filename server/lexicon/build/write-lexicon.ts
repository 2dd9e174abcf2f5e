import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { languageSchema, type Language } from '~/modules/language';
import { getShardFile, LEXICON_INDEX_FILE, type LexiconIndex, type TableName } from '~/modules/lexicon/lexicon-format';
import { analyzeCorpus } from './analyze-corpus';
import type { ByLanguage, Inflection, ReadingIndex, WordPair } from './build-types';
import { deriveAdverbs } from './derive-adverbs';
import { indexReadings } from './index-readings';
import { linkLexemes } from './link-lexemes';
import { mergePairs } from './merge-pairs';
import { buildSentenceRows } from './sentence-rows';
import { shardSentences, shardWords, type ShardedTable } from './shard-tables';
import { readCore, type Core } from './sources/core';
import { NO_SOURCES, readDownloadedSources, type DownloadedSources } from './sources/downloaded-sources';
import { buildWordRecords } from './word-records';

/** The Dutch forms that the downloaded sources label reliably. The rest of a paradigm follows from them by rule. */
const PRINCIPAL_PARTS: Inflection[] = ['plural', 'firstPerson', 'past', 'participle', 'attributive', 'comparative', 'superlative'];

function mapLanguages<Value>(getValue: (lang: Language) => Value): ByLanguage<Value> {
    return { en: getValue('en'), nl: getValue('nl') };
}

function labelVulgarPair(pair: WordPair, { vulgarWords }: Core): WordPair {
    const isVulgar = languageSchema.options.some(lang => pair.lemmas[lang].split(' ').some(word => vulgarWords[lang].has(word)));
    return isVulgar && !pair.coreRanks ? { ...pair, register: 'vulgar' } : pair;
}

function buildReadingIndexes(core: Core, sources: DownloadedSources): ByLanguage<ReadingIndex> {
    const listedPairs = mergePairs([core.pairs, sources.pairs.nl, sources.pairs.en]).map(pair => labelVulgarPair(pair, core));
    const pairs = [...listedPairs, ...deriveAdverbs(listedPairs, sources.frequencies.en)];
    const lexemes = linkLexemes(pairs, {
        en: core.forms.en,
        nl: [...core.forms.nl, ...sources.forms.nl.filter(form => PRINCIPAL_PARTS.includes(form.inflection))],
    });
    return mapLanguages(lang => indexReadings(lexemes[lang], sources.forms[lang], lang, sources.frequencies[lang]));
}

/** Writes the lexicon's files, from the built-in core and, if given, the downloaded files in `sourceDirectory`. */
export function writeLexicon(outputDirectory: string, sourceDirectory?: string): void {
    const core = readCore();
    const sources = sourceDirectory ? readDownloadedSources(sourceDirectory) : NO_SOURCES;
    const { frequencies } = sources;
    const indexes = buildReadingIndexes(core, sources);
    const corpus = analyzeCorpus([...core.phrases, ...sources.sentences], indexes, core.vulgarWords);
    const ipa = { en: new Map([...sources.ipa.en, ...core.englishIpa]), nl: sources.ipa.nl };
    const records = mapLanguages(lang =>
        buildWordRecords({ lang, index: indexes[lang], ipa: ipa[lang], frequencies, occurrences: corpus.occurrences[lang] }),
    );

    function writeTable(table: TableName, { firstKeys, shards }: ShardedTable): string[] {
        shards.forEach((shard, index) => writeFileSync(path.join(outputDirectory, getShardFile(table, index)), JSON.stringify(shard)));
        return firstKeys;
    }

    const index: LexiconIndex = {
        entryCount: new Set([...records.en, ...records.nl].map(record => record.entries[0])).size,
        firstKeys: {
            'words-en': writeTable('words-en', shardWords(records.en)),
            'words-nl': writeTable('words-nl', shardWords(records.nl)),
            'sentences-en': writeTable('sentences-en', shardSentences(buildSentenceRows(core.phrases, corpus.pairs, 'en'))),
            'sentences-nl': writeTable('sentences-nl', shardSentences(buildSentenceRows(core.phrases, corpus.pairs, 'nl'))),
        },
    };
    writeFileSync(path.join(outputDirectory, LEXICON_INDEX_FILE), JSON.stringify(index));
}
