import classNames from 'classnames';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '~/components/ui/text';
import type { Box } from '~/modules/api/schemas/ocr';
import type { PhotoSize } from '~/modules/device/photos';
import type { JobPage } from '~/modules/image-jobs/image-job';
import { findTappedMark, layOutPhoto } from '~/modules/image-jobs/photo-layout';
import { PageImage } from './page-image';

const MAX_MARK_PADDING = 6;
const NUMBER_SIZE = 18;
/** The fraction of the photo's height that the numbers may fill. Beyond it, only the selected mark has its number. */
const MAX_NUMBERS_FRACTION = 0.7;

interface BlockMarkProps {
    box: Box;
    tilt: number | undefined;
    number: number;
    hasNumber: boolean;
    isSelected: boolean;
}

function BlockMark({ box, tilt = 0, number, hasNumber, isSelected }: BlockMarkProps): ReactNode {
    const padding = Math.min(MAX_MARK_PADDING, box.height / 4);
    const frame = { left: box.x - padding, top: box.y - padding, width: box.width + 2 * padding, height: box.height + 2 * padding };
    return (
        <View
            testID={isSelected ? `selected-mark-${number}` : undefined}
            className="absolute justify-center"
            style={{ ...frame, transform: [{ rotate: `${tilt}deg` }] }}>
            <View className={classNames('absolute inset-0 rounded-md bg-primary', isSelected ? 'opacity-30' : 'opacity-10')} />
            <View className={classNames('absolute inset-0 rounded-md border-primary', isSelected ? 'border-2' : 'border')} />
            {hasNumber && (
                <View
                    className={classNames('items-center justify-center rounded-full', isSelected ? 'bg-primary-fill' : 'bg-toast')}
                    style={{ width: NUMBER_SIZE, height: NUMBER_SIZE, left: Math.max(-frame.left, -NUMBER_SIZE - 3) }}>
                    <Text tone="white" weight="semibold" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
                        {number}
                    </Text>
                </View>
            )}
        </View>
    );
}

interface MarkedPhotoProps {
    page: JobPage;
    selectedIndex?: number;
    onSelect?: (blockIndex: number | undefined) => void;
}

/** Fills its parent with the photo and a mark around each block. Screen readers select blocks in the list instead. */
export function MarkedPhoto({ page, selectedIndex, onSelect }: MarkedPhotoProps): ReactNode {
    const { t } = useTranslation('camera');
    const [viewport, setViewport] = useState<PhotoSize>();
    const layout = viewport && layOutPhoto(page, viewport);

    function selectTappedBlock({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
        onSelect?.(findTappedMark(layout?.marks ?? [], locationX, locationY));
    }

    return (
        <View
            accessible
            role="img"
            aria-label={t(page.blocks?.length ? 'photoLabel' : 'kind.image')}
            onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout)}
            onStartShouldSetResponder={() => onSelect !== undefined}
            onResponderRelease={selectTappedBlock}
            className="flex-1 overflow-hidden rounded-card bg-track">
            {layout && (
                // The location of a tap is relative to the view that it hits, which must be the parent.
                <View className="flex-1" style={{ pointerEvents: 'none' }}>
                    <PageImage page={page} frame={layout.photo} />
                    {layout.marks.map((box, index) => {
                        const isSelected = index === selectedIndex;
                        const hasNumber =
                            layout.marks.length > 1 &&
                            (isSelected || layout.marks.length * NUMBER_SIZE <= MAX_NUMBERS_FRACTION * viewport.height);
                        return (
                            <BlockMark
                                key={index}
                                box={box}
                                tilt={page.blocks?.[index].tilt}
                                number={index + 1}
                                hasNumber={hasNumber}
                                isSelected={isSelected}
                            />
                        );
                    })}
                </View>
            )}
        </View>
    );
}
