import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { OfflineBadge } from '~/components/ui/offline-badge';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useIsTallWindow } from './hooks/use-is-tall-window';
import { KeyboardCollapsible } from './keyboard-collapsible';
import { Shortcuts } from './shortcuts';

function TitleBar(): ReactNode {
    const { t } = useTranslation('translate');
    const isOnline = useIsOnline();
    return (
        <View className="flex-row items-center py-1.5 pl-gutter pr-2">
            <Image accessibilityLabel="" source={require('~/assets/images/logo.png')} style={{ width: 32, height: 32, borderRadius: 10 }} />
            <Text
                role="heading"
                size="2xl"
                weight="semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="ml-2.5 flex-1">
                Pontje
            </Text>
            {!isOnline && <OfflineBadge />}
            <IconButton icon="settings-outline" label={t('settings')} variant="plain" onPress={() => router.navigate('/settings')} />
        </View>
    );
}

export const TranslateHeader = memo(function TranslateHeader(): ReactNode {
    const isTallWindow = useIsTallWindow();
    return (
        <>
            {isTallWindow && <TitleBar />}
            <KeyboardCollapsible>
                {!isTallWindow && <TitleBar />}
                <Shortcuts />
            </KeyboardCollapsible>
        </>
    );
});
