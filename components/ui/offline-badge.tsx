import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { MAX_CONTROL_FONT_SCALE, Text } from './text';

export function OfflineBadge(): ReactNode {
    const { t } = useTranslation();
    return (
        <View role="status" className="min-h-[30px] flex-row items-center gap-1.5 rounded-card bg-track px-3">
            <Icon name="cloud-offline-outline" size={15} />
            <Text size="sm" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {t('offline')}
            </Text>
        </View>
    );
}
