import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/empty-state';

export function NoFavoritesState(): ReactNode {
    const { t } = useTranslation('favorites');
    return (
        <EmptyState
            icon="star-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/dictionary') }}
        />
    );
}
