import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '~/components/layout/navigate-back';
import { IconButton } from '~/components/ui/icon-button';
import { OfflineBadge } from '~/components/ui/offline-badge';
import { useIsOnline } from '~/hooks/use-connectivity';

interface ConversationToolbarProps {
    prefersTyping: boolean;
    onChangePrefersTyping: (prefersTyping: boolean) => void;
    onSwapSides: () => void;
}

/** The controls between the halves. They are the phone owner's, and so are labelled in the interface language. */
export function ConversationToolbar({ prefersTyping, onChangePrefersTyping, onSwapSides }: ConversationToolbarProps): ReactNode {
    const { t } = useTranslation('conversation');
    const isOnline = useIsOnline();
    return (
        <View className="flex-row items-center justify-center gap-1">
            <IconButton icon="close" label={t('toolbar.close')} variant="plain" onPress={navigateBack} />
            <IconButton icon="swap-vertical" label={t('toolbar.swapSides')} variant="plain" onPress={onSwapSides} />
            {isOnline && (
                <IconButton
                    icon={prefersTyping ? 'mic-outline' : 'text-outline'}
                    label={prefersTyping ? t('toolbar.useVoice') : t('toolbar.useKeyboard')}
                    variant="plain"
                    onPress={() => onChangePrefersTyping(!prefersTyping)}
                />
            )}
            <IconButton icon="time-outline" label={t('toolbar.past')} variant="plain" onPress={() => router.push('/conversations')} />
            {!isOnline && <OfflineBadge />}
        </View>
    );
}
