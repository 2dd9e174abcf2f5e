import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '~/components/ui/icon-button';
import { OfflineBadge } from '~/components/ui/offline-badge';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { useIsOnline } from '~/hooks/use-connectivity';
import { KeyboardCollapsible } from './keyboard-collapsible';
import { Shortcuts } from './shortcuts';

/** Below this window height, the keyboard leaves no room for the title bar. */
const MIN_TALL_WINDOW_HEIGHT = 760;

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
    const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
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
