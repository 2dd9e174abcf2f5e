import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertDialogLayer, type AlertDialogProps } from './alert-dialog';
import { IconButton } from './icon-button';
import { Overlay, OverlayLayer } from './overlay';
import { SlideIn } from './slide-in';
import { MAX_CONTROL_FONT_SCALE, Text } from './text';

interface BottomSheetProps {
    title: string;
    onClose: () => void;
    /** Scrolls when it does not fit. */
    children: ReactNode;
    /** Stays visible below `children`. */
    footer?: ReactNode;
    /** A confirmation that is shown above the sheet. */
    dialog?: AlertDialogProps;
}

/** Mount the sheet to open it. */
export function BottomSheet({ title, onClose, children, footer, dialog }: BottomSheetProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <Overlay label={dialog?.title ?? title} onClose={dialog?.onCancel ?? onClose}>
            <OverlayLayer position="bottom" isCovered={dialog !== undefined} onClose={onClose}>
                <SlideIn distance={240}>
                    <View className="shrink rounded-t-card bg-card" style={{ paddingBottom: insets.bottom }}>
                        <View className="flex-row items-center gap-2 pb-2 pl-gutter pr-3.5 pt-3.5">
                            <Text
                                role="heading"
                                size="xl"
                                weight="semibold"
                                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                                className="flex-1">
                                {title}
                            </Text>
                            <IconButton icon="close" label={t('close')} onPress={onClose} />
                        </View>
                        <ScrollView
                            alwaysBounceVertical={false}
                            keyboardShouldPersistTaps="handled"
                            contentContainerClassName="px-gutter pb-gutter">
                            {children}
                        </ScrollView>
                        {footer && <View className="px-gutter pb-gutter">{footer}</View>}
                    </View>
                </SlideIn>
            </OverlayLayer>
            {dialog && <AlertDialogLayer {...dialog} />}
        </Overlay>
    );
}
