import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { useColors } from '~/theme/use-colors';

interface ShutterButtonProps {
    isBusy: boolean;
    disabled: boolean;
    onPress: () => void;
}

export function ShutterButton({ isBusy, disabled, onPress }: ShutterButtonProps): ReactNode {
    const { t } = useTranslation('camera');
    const colors = useColors();
    return (
        <SpringPressable
            aria-label={t('shutter')}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            pressedScale={0.9}
            onPressIn={() => impactAsync(ImpactFeedbackStyle.Light)}
            onPress={onPress}
            className="h-[76px] w-[76px] rounded-full border-4 border-white p-1">
            <View className="flex-1 items-center justify-center rounded-full bg-white">
                {isBusy && <ActivityIndicator aria-hidden color={colors.black} />}
            </View>
        </SpringPressable>
    );
}
