import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import type { Language } from '~/modules/language';
import { detectLanguage } from '~/modules/translator/detect-language';

interface DirectionSuggestionProps {
    text: string;
    source: Language;
    onAccept: () => void;
}

/** Offers the other direction when `text` is clearly not in `source`. */
export function DirectionSuggestion({ text, source, onAccept }: DirectionSuggestionProps): ReactNode {
    const { t } = useTranslation('translate');
    const language = useMemo(() => detectLanguage(text), [text]);
    if (language === undefined || language === source) {
        return null;
    }
    return (
        <Button label={t(`direction.suggestion.${language}`)} icon="sparkles-outline" variant="neutral" tone="primary" onPress={onAccept} />
    );
}
