import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Text } from '~/components/ui/text';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useIsPackInstalled } from '~/hooks/use-offline-pack';
import type { Language } from '~/modules/language';

interface HalfEmptyStateProps {
    lang: Language;
    inputMode: 'voice' | 'keyboard';
}

/** Tells someone who has never seen the app what to do, in their own language. */
export function HalfEmptyState({ lang, inputMode }: HalfEmptyStateProps): ReactNode {
    const { t } = useTranslation(['conversation', 'common'], { lng: lang });
    const isOnline = useIsOnline();
    const isPackInstalled = useIsPackInstalled();
    return (
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center gap-1 px-6 py-3">
            <Text role="heading" size="2xl" weight="semibold" accessibilityLanguage={lang} className="text-center">
                {t('empty.title')}
            </Text>
            <Text tone="muted" accessibilityLanguage={lang} className="text-center">
                {isOnline || isPackInstalled ? t(`empty.${inputMode}`) : t('common:translationError.packMissing')}
            </Text>
        </ScrollView>
    );
}
