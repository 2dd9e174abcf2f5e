import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageThumbnail } from '~/components/photo/page-image';
import { IconButton } from '~/components/ui/icon-button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import type { ImageJob } from '~/modules/image-jobs/image-job';

export function RecentPhotoButton({ job, onPress }: { job: ImageJob | undefined; onPress: () => void }): ReactNode {
    const { t } = useTranslation('camera');
    if (!job) {
        return <IconButton icon="time-outline" label={t('photos.title')} shape="round" onPress={onPress} />;
    }
    return (
        <SpringPressable aria-label={t('photos.title')} pressedScale={0.88} onPress={onPress}>
            <PageThumbnail page={job.pages[0]} size={48} />
        </SpringPressable>
    );
}
