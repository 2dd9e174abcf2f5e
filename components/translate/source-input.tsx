import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TextInput } from '~/components/ui/text-input';
import type { Language } from '~/modules/language';
import { useIsTallWindow } from './hooks/use-is-tall-window';
import { isLongText } from './text-length';

/** Five lines. Beyond them the input scrolls, so the result stays in view. */
const MAX_HEIGHT = { shortText: 148, longText: 138 };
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
    const compactHeight = isLong ? MAX_HEIGHT.longText : MAX_HEIGHT.shortText;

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
