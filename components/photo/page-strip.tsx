import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import type { ImageJob } from '~/modules/image-jobs/image-job';
import { PageThumbnail } from './page-image';
import { PageSheet } from './page-sheet';

export function PageStrip({ job }: { job: ImageJob }): ReactNode {
    const { t } = useTranslation('camera');
    const [openPageIndex, setOpenPageIndex] = useState<number>();
    return (
        <View className="flex-row items-center gap-2 px-gutter pb-3">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1" contentContainerClassName="gap-2">
                {job.pages.map((page, index) => (
                    <SpringPressable
                        key={page.photoPath}
                        aria-label={t('document.page', { number: index + 1 })}
                        onPress={() => setOpenPageIndex(index)}>
                        <PageThumbnail page={page} size={56} />
                        <View className="absolute bottom-1 left-1 min-w-5 items-center rounded-lg bg-toast px-1">
                            <Text size="sm" weight="semibold" tone="white" allowFontScaling={false}>
                                {index + 1}
                            </Text>
                        </View>
                    </SpringPressable>
                ))}
            </ScrollView>
            <Button
                label={t('document.addPage')}
                icon="add"
                variant="card"
                size="md"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="max-w-[66%]"
                onPress={() => router.push({ pathname: '/camera', params: { jobId: job.id } })}
            />
            {openPageIndex !== undefined && <PageSheet job={job} pageIndex={openPageIndex} onClose={() => setOpenPageIndex(undefined)} />}
        </View>
    );
}
