import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TextInput } from '~/components/ui/text-input';
import { useFontScale } from '~/components/ui/use-font-scale';
import type { Language } from '~/modules/language';
import { useIsTallWindow } from './hooks/use-is-tall-window';
import { isLongText } from './text-length';

/** At the default text size. Beyond these lines the input scrolls, so the result stays in view. */
const MAX_LINE_COUNT = 5;
const LINE_HEIGHT = { shortText: 28, longText: 26 };
const VERTICAL_PADDING = 8;
const EXPANDED_WINDOW_FRACTION = 0.42;

interface SourceInputProps {
    text: string;
    language: Language;
    isExpanded: boolean;
    autoFocus: boolean;
    onChangeText: (text: string) => void;
}

/** It has no `maxLength`, which would silently cut pasted text. */
export function SourceInput({ text, language, isExpanded, autoFocus, onChangeText }: SourceInputProps): ReactNode {
    const { t } = useTranslation('translate');
    const windowHeight = useWindowDimensions().height;
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const isTallWindow = useIsTallWindow();
    const isLong = isLongText(text);
    const fontScale = useFontScale();
    const lineHeight = (isLong ? LINE_HEIGHT.longText : LINE_HEIGHT.shortText) * fontScale;
    const compactHeight = Math.round(MAX_LINE_COUNT / fontScale) * lineHeight + VERTICAL_PADDING;

    return (
        <TextInput
            multiline
            aria-label={t('source.label')}
            placeholder={t(`source.placeholder.${language}`)}
            value={text}
            autoFocus={autoFocus}
            onChangeText={onChangeText}
            className={classNames(
                'mx-gutter px-0 py-1',
                isLong ? 'text-lg' : 'text-xl',
                isTallWindow && !isKeyboardVisible ? 'min-h-[92px]' : 'min-h-11',
            )}
            style={{ maxHeight: isExpanded && !isKeyboardVisible ? windowHeight * EXPANDED_WINDOW_FRACTION : compactHeight }}
        />
    );
}
