import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { useSettings } from '~/hooks/use-settings';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { usePackAvailability } from './hooks/use-pack-availability';
import { usePackInstaller } from './hooks/use-pack-installer';
import { useSizeFormatter } from './hooks/use-size-formatter';
import { PackHeading } from './pack-heading';

/** Offers the pack on the Translate screen while it can be downloaded, until the user has accepted or declined once. */
export function OfflinePackOffer(): ReactNode {
    const { settings, isLoading, changeSettings } = useSettings();
    return isLoading || settings.hasOfferedPack ? null : <OfferCard onDismiss={() => changeSettings({ hasOfferedPack: true })} />;
}

function OfferCard({ onDismiss }: { onDismiss(): void }): ReactNode {
    const { t } = useTranslation('pack');
    const formatSize = useSizeFormatter();
    const { manifest } = usePackAvailability().availability;
    const { isLoading, installed, pending, installPack } = usePackInstaller();

    function acceptOffer(offeredManifest: PackManifest): void {
        void installPack(offeredManifest);
        router.push('/settings');
    }

    if (!manifest || isLoading || installed || pending) {
        return null;
    }
    return (
        <Card variant="accent" className="gap-2">
            <PackHeading
                icon="airplane-outline"
                title={t('offer.title')}
                subtitle={t(manifest.edition === 'basic' ? 'offer.basicMessage' : 'offer.message', {
                    size: formatSize(manifest.sizeBytes),
                })}
            />
            <View className="-mb-1 flex-row flex-wrap justify-end gap-x-1">
                <Button label={t('offer.dismiss')} variant="plain" size="md" onPress={onDismiss} />
                <Button label={t('action.download')} size="md" onPress={() => acceptOffer(manifest)} />
            </View>
        </Card>
    );
}
