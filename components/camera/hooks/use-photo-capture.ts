import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router, useNavigation } from 'expo-router';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '~/components/layout/navigate-back';
import { useImageJobs } from '~/hooks/use-image-jobs';
import { useServices } from '~/hooks/use-services';
import type { PreparedPhoto } from '~/modules/device/photos';
import type { JobKind } from '~/modules/image-jobs/image-job';
import { showToast } from '~/modules/toast';

interface CaptureOptions {
    cameraRef: RefObject<CameraView | null>;
    kind: JobKind;
    /** The document that the photo is a further page of. */
    jobId: string | undefined;
}

interface PhotoCapture {
    isBusy: boolean;
    takePhoto(): Promise<void>;
    importPhoto(): Promise<void>;
}

export function usePhotoCapture({ cameraRef, kind, jobId }: CaptureOptions): PhotoCapture {
    const { t, i18n } = useTranslation(['camera', 'common']);
    const { photos } = useServices();
    const imageJobs = useImageJobs();
    const navigation = useNavigation();
    const [isBusy, setIsBusy] = useState(false);
    // A second tap can arrive before the render that disables the buttons.
    const isBusyRef = useRef(false);

    async function savePhoto(photo: PreparedPhoto): Promise<void> {
        if (jobId) {
            await imageJobs.addPage(jobId, photo);
            if (navigation.isFocused()) {
                navigateBack();
            }
            return;
        }
        // People photograph the language that they cannot read.
        const newJobId = await imageJobs.createJob(photo, kind, i18n.language === 'nl' ? 'en' : 'nl');
        if (navigation.isFocused()) {
            router.push(`/photo/${newJobId}`);
        }
    }

    async function capturePhoto(getUri: () => Promise<string | undefined>, failureMessage: string): Promise<void> {
        if (isBusyRef.current) {
            return;
        }
        isBusyRef.current = true;
        setIsBusy(true);
        try {
            const uri = await getUri();
            if (uri) {
                await savePhoto(await photos.preparePhoto(uri)).catch(() => showToast({ message: t('common:writeFailed') }));
            }
        } catch {
            showToast({ message: failureMessage });
        }
        isBusyRef.current = false;
        setIsBusy(false);
    }

    async function takePicture(): Promise<string | undefined> {
        const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
        return picture?.uri;
    }

    /** The system's photo picker needs no permission. */
    async function pickPicture(): Promise<string | undefined> {
        const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
        return assets?.[0]?.uri;
    }

    return {
        isBusy,
        takePhoto: () => capturePhoto(takePicture, t('captureFailed')),
        importPhoto: () => capturePhoto(pickPicture, t('importFailed')),
    };
}
