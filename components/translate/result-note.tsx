import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useIsOnline } from '~/hooks/use-connectivity';
import type { SessionResult } from '~/modules/translate-session/session-state';
import { isLongText } from './text-length';

function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={15} color="muted" />
            <Text size="sm" tone="muted" className="flex-1">
                {text}
            </Text>
        </View>
    );
}

/** One line about a result: its progress, its origin or a hint. */
export function ResultNote({ result: { request, segments, outcome } }: { result: SessionResult }): ReactNode {
    const { t } = useTranslation(['translate', 'common']);
    const isOnline = useIsOnline();

    if (!outcome) {
        const progress = { done: segments.length, total: segments.at(-1)?.count };
        return <Note icon="hourglass-outline" text={t(isOnline ? 'result.progress' : 'result.offlineProgress', progress)} />;
    }
    if (outcome.isApproximate) {
        return <Note icon="alert-circle-outline" text={t(outcome.engine === 'offline' ? 'common:approximate' : 'result.wordByWord')} />;
    }
    if (outcome.engine === 'offline') {
        return <Note icon="phone-portrait-outline" text={t('result.offline')} />;
    }
    return segments.length > 1 && isLongText(request.text) ? <Note icon="hand-left-outline" text={t('result.sentenceHint')} /> : null;
}
