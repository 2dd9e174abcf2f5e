import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '~/components/ui/empty-state';
import { ThemeScope } from '~/theme/theme-scope';
import { useColors } from '~/theme/use-colors';

/** Replaces the root layout after a rendering error, so it cannot use that layout's providers. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
            <ThemeScope>
                <EmptyState
                    isError
                    icon="help-buoy-outline"
                    title={t('crash.title')}
                    message={t('crash.message')}
                    action={{ label: t('crash.action'), onPress: retry }}
                />
            </ThemeScope>
        </SafeAreaView>
    );
}
