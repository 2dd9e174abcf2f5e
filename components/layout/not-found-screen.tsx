import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/empty-state';
import { Screen } from './screen';

export function NotFoundScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState
                icon="compass-outline"
                title={t('notFound.title')}
                message={t('notFound.message')}
                action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
            />
        </Screen>
    );
}
