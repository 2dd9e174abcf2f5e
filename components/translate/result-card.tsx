import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WordAlternatives } from '~/components/dictionary/word-alternatives';
import { SpeakButton } from '~/components/speech/speak-button';
import { Card } from '~/components/ui/card';
import { CopyButton } from '~/components/ui/copy-button';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Skeleton } from '~/components/ui/skeleton';
import type { Settings } from '~/db/schemas/settings';
import { useAnnouncement } from '~/hooks/use-announcement';
import type { TranslatedSegment } from '~/modules/api/schemas/translate';
import { isSingleWord } from '~/modules/lexicon/single-word';
import type { SessionResult } from '~/modules/translate-session/session-state';
import { ResultNote } from './result-note';
import { ResultText } from './result-text';
import { SaveButton } from './save-button';
import { isLongText } from './text-length';

interface ResultCardProps {
    result: SessionResult;
    /** True while `result` belongs to an earlier input. */
    isStale: boolean;
    formality: Settings['formality'];
    selectedSegment?: TranslatedSegment;
    onSelectSegment: (segment: TranslatedSegment) => void;
    onChangeFormality: (formality: Settings['formality']) => void;
    onSave: () => Promise<boolean>;
}

export function ResultCard({
    result,
    isStale,
    formality,
    selectedSegment,
    onSelectSegment,
    onChangeFormality,
    onSave,
}: ResultCardProps): ReactNode {
    const { t } = useTranslation('translate');
    const { request, outcome } = result;
    const sourceText = request.text.trim();
    const resultText = outcome?.result.trim() ?? '';
    const isFinal = outcome !== undefined && !isStale;
    const announcement = isLongText(resultText) ? t('result.ready') : resultText;
    useAnnouncement(isFinal ? announcement : undefined);

    const formalityOptions = [
        { value: 'auto', label: t('formality.auto') },
        { value: 'informal', label: 'je', accessibilityLabel: t('formality.informal') },
        { value: 'formal', label: 'u', accessibilityLabel: t('formality.formal') },
    ] as const;

    return (
        <Card variant="accent" className="gap-2.5">
            {/* A warning goes first, where it is seen before a long text is read. */}
            {outcome?.isApproximate && <ResultNote result={result} />}
            <ResultText result={result} isStale={isStale} selectedSegment={selectedSegment} onSelectSegment={onSelectSegment} />
            {!outcome && <Skeleton />}
            {!outcome?.isApproximate && <ResultNote result={result} />}
            {isSingleWord(sourceText) && <WordAlternatives word={sourceText} lang={request.source} />}
            <View className="-mb-1 -ml-1 -mr-1.5 flex-row flex-wrap items-center">
                {request.target === 'nl' && (
                    <SegmentedControl
                        isCompact
                        variant="card"
                        label={t('formality.label')}
                        options={formalityOptions}
                        value={formality}
                        onChange={onChangeFormality}
                    />
                )}
                <View className="grow flex-row justify-end">
                    {outcome && <SpeakButton text={resultText} lang={request.target} variant="card" />}
                    <CopyButton text={outcome?.result ?? ''} label={t('result.copy')} variant="card" disabled={!isFinal} />
                    <SaveButton sourceText={sourceText} resultText={resultText} disabled={!isFinal} onSave={onSave} />
                </View>
            </View>
        </Card>
    );
}
