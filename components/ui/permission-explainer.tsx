import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '~/modules/toast';
import { EmptyState, type EmptyStateProps } from './empty-state';

/** Explains why a denied permission is needed, and links to the app's page in the device settings. */
export function PermissionExplainer(props: Omit<EmptyStateProps, 'action' | 'isError'>): ReactNode {
    const { t } = useTranslation();

    function openDeviceSettings(): void {
        openSettings().catch(() => showToast({ message: t('openSettingsFailed') }));
    }

    return <EmptyState {...props} action={{ label: t('openSettings'), onPress: openDeviceSettings }} />;
}
