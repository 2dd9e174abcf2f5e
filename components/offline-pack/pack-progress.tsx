import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useIsOnline } from '~/hooks/use-connectivity';
import type { InstallProgress } from '~/modules/offline-pack/install-task';
import { useSizeFormatter } from './hooks/use-size-formatter';
import { PackNotice } from './pack-notice';

interface PackProgressProps {
    totalBytes: number;
    downloadedBytes: number;
    /** Undefined while the installation is paused. */
    progress?: InstallProgress;
    onPause(): void;
    onResume(): void;
    onCancel(): void;
}

export function PackProgress({ totalBytes, downloadedBytes, progress, onPause, onResume, onCancel }: PackProgressProps): ReactNode {
    const { t } = useTranslation(['pack', 'common']);
    const formatSize = useSizeFormatter();
    const isOnline = useIsOnline();
    const { phase, completedBytes } = progress ?? ({ phase: 'paused', completedBytes: downloadedBytes } as const);
    const phaseLabel = t(`phase.${phase}`);
    const fraction = completedBytes / totalBytes;
    const amount =
        phase === 'downloading' || phase === 'paused'
            ? t('progress', { completed: formatSize(completedBytes), total: formatSize(totalBytes) })
            : `${Math.round(fraction * 100)}%`;
    const needsConnection = !progress && !isOnline && downloadedBytes < totalBytes;
    useAnnouncement(phaseLabel);

    return (
        <>
            <View className="gap-1.5">
                <View className="flex-row flex-wrap justify-between gap-x-3">
                    <Text size="sm" weight="medium">
                        {phaseLabel}
                    </Text>
                    <Text size="sm" tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
                        {amount}
                    </Text>
                </View>
                {/* The key keeps the bar from running backwards when the next phase starts. */}
                <ProgressBar key={phase} progress={fraction} label={phaseLabel} />
            </View>
            {needsConnection && <PackNotice icon="cloud-offline-outline" message={t('availability.offline')} />}
            <View className="flex-row flex-wrap gap-2">
                <Button label={t('common:cancel')} variant="neutral" className="grow" onPress={onCancel} />
                {progress ? (
                    <Button label={t('action.pause')} variant="neutral" className="grow" onPress={onPause} />
                ) : (
                    <Button label={t('action.resume')} disabled={needsConnection} className="grow" onPress={onResume} />
                )}
            </View>
        </>
    );
}
