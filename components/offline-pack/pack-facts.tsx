import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import { useSizeFormatter } from './hooks/use-size-formatter';

const SHORT_VERSION_LENGTH = 7;

interface PackFactsProps {
    manifest: PackManifest;
    /** Shows the size on disk instead of the size of the download. */
    isInstalled: boolean;
}

export function PackFacts({ manifest, isInstalled }: PackFactsProps): ReactNode {
    const { t, i18n } = useTranslation('pack');
    const formatSize = useSizeFormatter();
    const facts = [
        isInstalled
            ? { label: t('facts.storage'), value: formatSize(manifest.unpackedBytes) }
            : { label: t('facts.size'), value: formatSize(manifest.sizeBytes) },
        { label: t('facts.entries'), value: manifest.entries.toLocaleString(i18n.language) },
        { label: t('facts.version'), value: manifest.version.slice(0, SHORT_VERSION_LENGTH) },
    ];
    return (
        <View className="flex-row flex-wrap gap-x-3 gap-y-2 rounded-2xl bg-fill px-4 py-2.5">
            {facts.map(({ label, value }) => (
                <View key={label} accessible className="grow">
                    <Text size="sm" tone="muted">
                        {label}
                    </Text>
                    <Text weight="semibold">{value}</Text>
                </View>
            ))}
        </View>
    );
}
