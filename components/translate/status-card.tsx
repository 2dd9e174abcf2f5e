import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Icon, type IconName } from '~/components/ui/icon';
import { Skeleton } from '~/components/ui/skeleton';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import { describeTranslationError } from '~/i18n/describe-translation-error';
import { MAX_TEXT_LENGTH } from '~/modules/api/schemas/translate';
import { hasErrorCode } from '~/modules/api/service-error';
import type { SessionState } from '~/modules/translate-session/session-state';

interface NoticeProps {
    icon: IconName;
    message: string;
    isError?: boolean;
    children?: ReactNode;
}

function Notice({ icon, message, isError = false, children }: NoticeProps): ReactNode {
    useAnnouncement(message);
    return (
        <Card variant={isError ? 'neutral' : 'accent'} className="gap-2">
            <View className="flex-row gap-3">
                <Icon name={icon} size={22} color={isError ? 'destructive-text' : 'primary-text'} />
                <Text role="alert" weight="medium" className="flex-1">
                    {message}
                </Text>
            </View>
            {children}
        </Card>
    );
}

/** Takes the position of the result card while a text has no result, and says why. */
export function StatusCard({ status, error, onRetry }: Pick<SessionState, 'status' | 'error'> & { onRetry: () => void }): ReactNode {
    const { t } = useTranslation(['translate', 'common']);

    if (status === 'too-long') {
        return <Notice isError icon="cut-outline" message={t('status.tooLong', { limit: MAX_TEXT_LENGTH })} />;
    }
    if (error === undefined) {
        return (
            <Card variant="accent">
                <Skeleton />
            </Card>
        );
    }
    if (hasErrorCode(error, 'preparing')) {
        return (
            <Notice icon="hourglass-outline" message={t('status.preparing')}>
                <Skeleton />
            </Notice>
        );
    }
    if (hasErrorCode(error, 'pack_missing')) {
        return (
            <Notice icon="cloud-offline-outline" message={describeTranslationError(error)}>
                <Button
                    label={t('status.openSettings')}
                    size="md"
                    className="-mb-1 self-end"
                    onPress={() => router.navigate('/settings')}
                />
            </Notice>
        );
    }
    return (
        <Notice isError icon="alert-circle-outline" message={describeTranslationError(error)}>
            <Button
                label={t('common:retry')}
                icon="refresh-outline"
                size="md"
                isLoading={status === 'pending'}
                className="-mb-1 self-end"
                onPress={onRetry}
            />
        </Notice>
    );
}
