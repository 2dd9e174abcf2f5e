import { Image } from 'expo-image';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAsyncValue } from '~/hooks/use-async-value';
import { useServices } from '~/hooks/use-services';
import type { Box } from '~/modules/api/schemas/ocr';
import type { JobPage } from '~/modules/image-jobs/image-job';
import { rotateSize } from '~/modules/image-jobs/photo-layout';

/** Covers `frame`, in pixels of the parent, with the photo of `page` turned upright. */
export function PageImage({ page: { photoPath, rotation }, frame }: { page: JobPage; frame: Box }): ReactNode {
    const { files } = useServices();
    const { value: uri } = useAsyncValue(useCallback(() => files.getUri(photoPath).catch(() => undefined), [files, photoPath]));
    const { width, height } = rotateSize(frame, rotation);
    const left = frame.x + (frame.width - width) / 2;
    const top = frame.y + (frame.height - height) / 2;
    return (
        <View aria-hidden className="absolute" style={{ left, top, width, height, transform: [{ rotate: `${rotation}deg` }] }}>
            {/* A disk cache would keep a copy of the photo after it is deleted. */}
            <Image source={uri} accessibilityLabel="" cachePolicy="memory" style={{ width, height }} />
        </View>
    );
}

export function PageThumbnail({ page, size }: { page: JobPage; size: number }): ReactNode {
    return (
        <View className="overflow-hidden rounded-xl bg-track" style={{ width: size, height: size }}>
            <PageImage page={page} frame={{ x: 0, y: 0, width: size, height: size }} />
        </View>
    );
}
