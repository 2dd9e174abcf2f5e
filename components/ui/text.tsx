import classNames from 'classnames';
import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** The limit for titles and labels in a bar, which cannot wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

export const NO_BREAK_SPACE = '\u00a0';

const SIZE_CLASSES = { sm: 'text-sm', base: 'text-base', lg: 'text-lg', xl: 'text-xl', '2xl': 'text-2xl', display: 'text-display' };
const WEIGHT_CLASSES = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };
const TONE_CLASSES = {
    default: 'text-foreground',
    muted: 'text-muted',
    primary: 'text-primary-text',
    destructive: 'text-destructive-text',
    white: 'text-white',
};

export type TextSize = keyof typeof SIZE_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
    size?: TextSize;
    weight?: keyof typeof WEIGHT_CLASSES;
    tone?: Tone;
}

const IsNestedContext = createContext(false);

/** A nested Text inherits the size, weight and tone that it does not set. */
export function Text({ size, weight, tone, className, children, ...props }: TextProps): ReactNode {
    const isNested = use(IsNestedContext);
    const sizeClass = size ? SIZE_CLASSES[size] : !isNested && SIZE_CLASSES.base;
    const toneClass = tone ? TONE_CLASSES[tone] : !isNested && TONE_CLASSES.default;
    return (
        <IsNestedContext value>
            <NativeText
                maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALE}
                className={classNames(sizeClass, toneClass, weight && WEIGHT_CLASSES[weight], className)}
                {...props}>
                {children}
            </NativeText>
        </IsNestedContext>
    );
}
