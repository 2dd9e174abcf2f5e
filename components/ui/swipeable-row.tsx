import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';
import { Separator } from './separator';
import { SpringPressable } from './spring-pressable';

const DELETE_THRESHOLD = 96;

interface SwipeableRowProps {
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    onLongPress?: () => void;
    /** The row slides back when it is still mounted after this settles. */
    onDelete: () => Promise<void>;
    children: ReactNode;
}

function renderDeleteAction(): ReactNode {
    return (
        <View className="flex-1 items-end justify-center bg-destructive pr-7">
            <Icon name="trash-outline" size={24} color="white" />
        </View>
    );
}

/** A full-width row on a panel, with a separator. A swipe to the left deletes it, and so does the screen reader's "Delete" action. */
export function SwipeableRow({ label, onPress, onLongPress, onDelete, children }: SwipeableRowProps): ReactNode {
    const { t } = useTranslation();
    const swipeableRef = useRef<SwipeableMethods>(null);

    function deleteRow(): void {
        void onDelete().finally(() => swipeableRef.current?.close());
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            rightThreshold={DELETE_THRESHOLD}
            renderRightActions={renderDeleteAction}
            onSwipeableOpen={deleteRow}>
            <View className="bg-card px-gutter">
                <SpringPressable
                    aria-label={label}
                    accessibilityActions={[{ name: 'delete', label: t('delete') }]}
                    onAccessibilityAction={deleteRow}
                    onPress={onPress}
                    onLongPress={onLongPress}
                    pressedScale={0.99}
                    className="py-3">
                    {children}
                </SpringPressable>
                <Separator />
            </View>
        </ReanimatedSwipeable>
    );
}
