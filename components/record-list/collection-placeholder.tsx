import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '~/components/ui/empty-state';
import { Skeleton } from '~/components/ui/skeleton';
import type { CollectionView } from '~/hooks/use-collection';

/** The loading or error state of a collection that is not ready. */
export function CollectionPlaceholder({ collection }: { collection: CollectionView<unknown> }): ReactNode {
    const { t } = useTranslation();
    if (collection.status === 'failed') {
        return (
            <EmptyState
                isError
                icon="alert-circle-outline"
                title={t('storage.failedTitle')}
                message={t('storage.failedMessage')}
                action={{ label: t('retry'), onPress: collection.retryLoad }}
            />
        );
    }
    return (
        <View className="gap-5 p-gutter">
            <Skeleton lineCount={3} />
            <Skeleton lineCount={3} />
        </View>
    );
}
