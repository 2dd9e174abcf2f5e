import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import type { Language } from '~/modules/language';

interface ComposerButtonProps {
    lang: Language;
    draft: string;
    onPress: () => void;
}

export function ComposerButton({ lang, draft, onPress }: ComposerButtonProps): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    return (
        <Button
            label={draft ? t('composer.resume') : t('composer.open')}
            icon="create-outline"
            size="xl"
            accessibilityLanguage={lang}
            className="flex-1"
            onPress={onPress}
        />
    );
}
