import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '~/components/ui/button';
import { Skeleton } from '~/components/ui/skeleton';
import { getBlocks, type ImageJob } from '~/modules/image-jobs/image-job';
import { BlockRow } from './block-row';
import { JobLayout } from './job-layout';
import { JobStatusCard } from './job-status-card';
import { MarkedPhoto } from './marked-photo';

/** The header, the direction and the floating bar. The photo takes its fraction of the remaining height. */
const CONTROLS_HEIGHT = 220;
const PHOTO_HEIGHT_FRACTION = 0.46;

export function ImageView({ job, onCorrect }: { job: ImageJob; onCorrect: (blockIndex: number) => void }): ReactNode {
    const { t } = useTranslation('camera');
    const { height: windowHeight } = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    const scrollRef = useRef<ScrollView>(null);
    const [selection, setSelection] = useState<{ index?: number; isFromPhoto?: boolean }>({});
    const blocks = getBlocks(job.pages);
    const selectedIndex = blocks.length === 1 ? 0 : selection.index;

    /** A row grows when it is selected, so its layout event has its final position. */
    function scrollToSelectedRow(index: number, { nativeEvent }: LayoutChangeEvent): void {
        if (selection.isFromPhoto && index === selectedIndex) {
            scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
        }
    }

    return (
        <JobLayout
            job={job}
            header={
                <View className="px-2.5 pb-2.5" style={{ height: PHOTO_HEIGHT_FRACTION * (windowHeight - CONTROLS_HEIGHT) }}>
                    <MarkedPhoto
                        page={job.pages[0]}
                        selectedIndex={selection.index}
                        onSelect={index => setSelection({ index, isFromPhoto: true })}
                    />
                </View>
            }
            mainAction={<Button label={t('newPhoto')} size="xl" className="flex-1" onPress={() => router.dismissTo('/camera')} />}>
            <ScrollView ref={scrollRef} contentContainerClassName="px-gutter pb-12 pt-2.5">
                <JobStatusCard job={job} />
                {job.status === 'processing' && blocks.length === 0 && <Skeleton lineCount={3} className="px-gutter py-2" />}
                {blocks.map((block, index) => (
                    <BlockRow
                        key={index}
                        block={block}
                        sourceLang={job.sourceLang}
                        number={blocks.length > 1 ? index + 1 : undefined}
                        isSelected={index === selectedIndex}
                        onPress={() => setSelection(index === selection.index ? {} : { index })}
                        onCorrect={() => onCorrect(index)}
                        onLayout={event => scrollToSelectedRow(index, event)}
                    />
                ))}
            </ScrollView>
        </JobLayout>
    );
}
