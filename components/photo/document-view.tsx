import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Skeleton } from '~/components/ui/skeleton';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { getBlocks, type ImageJob, type JobBlock } from '~/modules/image-jobs/image-job';
import { JobLayout } from './job-layout';
import { JobStatusCard } from './job-status-card';
import { PageStrip } from './page-strip';
import { SharePdfButton } from './share-pdf-button';

const READING_MODES = ['translation', 'withOriginal'] as const;

interface ParagraphProps {
    block: JobBlock;
    includesOriginal: boolean;
    onCorrect: () => void;
}

/** A paragraph without a translation shows its original in either reading mode. */
function Paragraph({ block: { text, translation }, includesOriginal, onCorrect }: ParagraphProps): ReactNode {
    const { t } = useTranslation('camera');
    return (
        <View className="gap-1.5">
            {translation !== null && (
                <Text selectable size="lg">
                    {translation}
                </Text>
            )}
            {(includesOriginal || translation === null) && (
                <SpringPressable
                    aria-label={`${t('correct.action')}: ${text}`}
                    pressedScale={0.99}
                    onPress={onCorrect}
                    className="flex-row gap-2 rounded-2xl bg-fill px-3.5 py-2.5">
                    <Text tone="muted" className="flex-1">
                        {text}
                    </Text>
                    <Icon name="create-outline" color="muted" />
                </SpringPressable>
            )}
        </View>
    );
}

function PageHeading({ number }: { number: number }): ReactNode {
    const { t } = useTranslation('camera');
    return (
        <View className="flex-row items-center gap-3">
            <Text role="heading" size="sm" weight="medium" tone="muted">
                {t('document.page', { number })}
            </Text>
            <View className="h-px flex-1 bg-separator" />
        </View>
    );
}

export function DocumentView({ job, onCorrect }: { job: ImageJob; onCorrect: (blockIndex: number) => void }): ReactNode {
    const { t } = useTranslation('camera');
    const [readingMode, setReadingMode] = useState<(typeof READING_MODES)[number]>('translation');
    const includesOriginal = readingMode === 'withOriginal';
    const blocks = getBlocks(job.pages);

    return (
        <JobLayout job={job} header={<PageStrip job={job} />} mainAction={<SharePdfButton job={job} includesOriginal={includesOriginal} />}>
            <ScrollView contentContainerClassName="px-gutter pb-12">
                {blocks.length > 0 ? (
                    <SegmentedControl
                        label={t('document.view')}
                        options={READING_MODES.map(value => ({ value, label: t(`document.${value}`) }))}
                        value={readingMode}
                        onChange={setReadingMode}
                    />
                ) : (
                    <View className="h-2.5" />
                )}
                <JobStatusCard job={job} />
                {job.pages.map((page, pageIndex) => (
                    <View key={page.photoPath} className="gap-4 py-3">
                        {job.pages.length > 1 && <PageHeading number={pageIndex + 1} />}
                        {page.blocks === null && job.status === 'processing' && <Skeleton lineCount={6} />}
                        {page.blocks?.length === 0 && job.pages.length > 1 && <Text tone="muted">{t('document.emptyPage')}</Text>}
                        {page.blocks?.map((block, index) => (
                            <Paragraph
                                key={index}
                                block={block}
                                includesOriginal={includesOriginal}
                                onCorrect={() => onCorrect(blocks.indexOf(block))}
                            />
                        ))}
                    </View>
                ))}
            </ScrollView>
        </JobLayout>
    );
}
