import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { SlideIn } from './slide-in';
import { Text } from './text';

interface BottomSheetProps {
    title: string;
    onClose: () => void;
    /** Scrolls when it does not fit. */
    children: ReactNode;
    /** Stays visible below `children`. */
    footer?: ReactNode;
}

/** Mount the sheet to open it. */
export function BottomSheet({ title, onClose, children, footer }: BottomSheetProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <Overlay label={title} position="bottom" onClose={onClose}>
            <SlideIn distance={240}>
                <View className="shrink rounded-t-card bg-card" style={{ paddingBottom: insets.bottom }}>
                    <View className="flex-row items-center gap-2 pb-2 pl-gutter pr-3.5 pt-3.5">
                        <Text role="heading" size="xl" weight="semibold" className="flex-1">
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
        </Overlay>
    );
}
