import classNames from 'classnames';
import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useColors } from '~/theme/use-colors';
import { MAX_FONT_SCALE } from './text';

export interface TextInputProps extends NativeTextInputProps {
    ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's colors. Give a single-line input a font size without a line height, which iOS would misalign. */
export function TextInput({ className, ...props }: TextInputProps): ReactNode {
    const colors = useColors();
    return (
        <NativeTextInput
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            className={classNames('text-foreground', className)}
            {...props}
        />
    );
}
