import classNames from 'classnames';
import { CameraView } from 'expo-camera';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '~/components/ui/empty-state';
import { IconButton } from '~/components/ui/icon-button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import type { JobKind } from '~/modules/image-jobs/image-job';

const CORNER_CLASSES = [
    'left-0 top-0 rounded-tl-2xl border-l-[3px] border-t-[3px]',
    'right-0 top-0 rounded-tr-2xl border-r-[3px] border-t-[3px]',
    'bottom-0 left-0 rounded-bl-2xl border-b-[3px] border-l-[3px]',
    'bottom-0 right-0 rounded-br-2xl border-b-[3px] border-r-[3px]',
];

interface ViewfinderProps {
    cameraRef: Ref<CameraView>;
    kind: JobKind;
    hint: string;
    /** Reports whether a picture can be taken. Must be stable. */
    onReadyChange: (isReady: boolean) => void;
}

export function Viewfinder({ cameraRef, kind, hint, onReadyChange }: ViewfinderProps): ReactNode {
    const { t } = useTranslation(['camera', 'common']);
    const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
    const [isTorchOn, setIsTorchOn] = useState(false);

    useEffect(() => {
        onReadyChange(status === 'ready');
        return () => onReadyChange(false);
    }, [status, onReadyChange]);

    if (status === 'failed') {
        const action = { label: t('common:retry'), onPress: () => setStatus('starting') };
        return (
            <EmptyState
                isError
                icon="videocam-off-outline"
                title={t('unavailable.title')}
                message={t('unavailable.message')}
                action={action}
            />
        );
    }
    return (
        <View className="flex-1">
            <CameraView
                ref={cameraRef}
                facing="back"
                enableTorch={isTorchOn}
                responsiveOrientationWhenOrientationLocked
                style={StyleSheet.absoluteFill}
                // iOS reports the camera as ready even after a mount error.
                onCameraReady={() => setStatus(current => (current === 'failed' ? current : 'ready'))}
                onMountError={() => setStatus('failed')}
            />
            <View className="flex-1 justify-center px-5 pt-5">
                <View className={kind === 'document' ? 'flex-1' : 'mt-12 h-1/2'}>
                    {CORNER_CLASSES.map(cornerClasses => (
                        <View key={cornerClasses} className={classNames('absolute h-9 w-9 border-white', cornerClasses)} />
                    ))}
                </View>
            </View>
            <View className="flex-row items-center justify-between gap-2 p-3">
                <View className="shrink rounded-2xl bg-scrim px-3.5 py-2">
                    <Text size="sm" tone="white" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {hint}
                    </Text>
                </View>
                <IconButton
                    role="switch"
                    aria-checked={isTorchOn}
                    icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                    label={t('torch')}
                    variant={isTorchOn ? 'primary' : 'scrim'}
                    shape="round"
                    onPress={() => setIsTorchOn(!isTorchOn)}
                />
            </View>
        </View>
    );
}
