import type { CameraView } from 'expo-camera';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { OfflineBadge } from '~/components/ui/offline-badge';
import { PermissionExplainer } from '~/components/ui/permission-explainer';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import { useCollection } from '~/hooks/use-collection';
import { useIsOnline } from '~/hooks/use-connectivity';
import type { JobKind } from '~/modules/image-jobs/image-job';
import { useCameraAccess } from './hooks/use-camera-access';
import { usePhotoCapture } from './hooks/use-photo-capture';
import { JobListSheet } from './job-list-sheet';
import { PendingJobsButton } from './pending-jobs-button';
import { RecentPhotoButton } from './recent-photo-button';
import { ShutterButton } from './shutter-button';
import { Viewfinder } from './viewfinder';

const KINDS: JobKind[] = ['image', 'document'];

/** With the route parameter `jobId`, the photo becomes a further page of that document. */
export function CaptureView({ isFocused }: { isFocused: boolean }): ReactNode {
    const { t } = useTranslation('camera');
    const { jobId } = useLocalSearchParams<{ jobId?: string }>();
    const { records: jobs } = useCollection(imageJobsCollection);
    const documentJob = jobs.find(job => job.id === jobId);
    const isOnline = useIsOnline();
    const access = useCameraAccess();
    const cameraRef = useRef<CameraView>(null);
    const [kind, setKind] = useState<JobKind>(jobId ? 'document' : 'image');
    const [isCameraReady, setIsCameraReady] = useState(false);
    const [isListOpen, setIsListOpen] = useState(false);
    const { isBusy, takePhoto, importPhoto } = usePhotoCapture({ cameraRef, kind, jobId: documentJob?.id });

    return (
        <Screen
            title={documentJob ? t('document.page', { number: documentJob.pages.length + 1 }) : t('title')}
            headerRight={<View className="pr-2">{!isOnline && <OfflineBadge />}</View>}>
            <View className="flex-1 overflow-hidden rounded-card bg-card">
                {/* Only one preview can be active, and one below another screen would keep the camera and the torch on. */}
                {access.status === 'granted' && isFocused && (
                    <Viewfinder
                        cameraRef={cameraRef}
                        kind={kind}
                        hint={t(`hint.${isOnline ? kind : 'offline'}`)}
                        onReadyChange={setIsCameraReady}
                    />
                )}
                {access.status === 'denied' && (
                    <PermissionExplainer icon="camera-outline" title={t('permission.title')} message={t('permission.message')}>
                        {access.requestAgain && (
                            <Button label={t('permission.ask')} variant="plain" onPress={() => access.requestAgain?.()} />
                        )}
                    </PermissionExplainer>
                )}
            </View>
            <View className="items-center gap-1 px-gutter pb-4 pt-2">
                {!documentJob && (
                    <>
                        <PendingJobsButton jobs={jobs} onPress={() => setIsListOpen(true)} />
                        <SegmentedControl
                            label={t('mode.label')}
                            options={KINDS.map(value => ({ value, label: t(`mode.${value}`) }))}
                            value={kind}
                            onChange={setKind}
                            className="min-w-56"
                        />
                    </>
                )}
                <View className="mt-2 w-full max-w-80 flex-row items-center justify-between gap-3">
                    {access.status === 'denied' ? (
                        <Button
                            icon="images-outline"
                            label={t('gallery')}
                            variant="neutral"
                            size="xl"
                            className="flex-1"
                            isLoading={isBusy}
                            onPress={importPhoto}
                        />
                    ) : (
                        <>
                            <IconButton icon="images-outline" label={t('gallery')} shape="round" disabled={isBusy} onPress={importPhoto} />
                            <ShutterButton isBusy={isBusy} disabled={!isCameraReady} onPress={takePhoto} />
                        </>
                    )}
                    <View className="w-12">
                        {!documentJob && <RecentPhotoButton job={jobs.at(0)} onPress={() => setIsListOpen(true)} />}
                    </View>
                </View>
            </View>
            {isListOpen && <JobListSheet jobs={jobs} onClose={() => setIsListOpen(false)} />}
        </Screen>
    );
}
