import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useIsTallWindow } from './hooks/use-is-tall-window';

/** Fills the space of the result while the source box is empty. */
export function EmptyHint(): ReactNode {
    const { t } = useTranslation('translate');
    const isTallWindow = useIsTallWindow();
    if (!isTallWindow) {
        return null;
    }
    return (
        <View className="grow items-center justify-center gap-2 px-6 py-4">
            <Icon name="boat-outline" size={40} color="primary" />
            <Text tone="muted" className="max-w-full text-center">
                {t('status.empty')}
            </Text>
        </View>
    );
}
