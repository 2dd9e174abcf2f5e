import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
    label: string;
    error?: string;
}

/** A framed input with its label above it and its error below it. */
export function TextField({ label, error, className, ...props }: TextFieldProps): ReactNode {
    return (
        <View className={classNames('gap-1.5', className)}>
            <Text aria-hidden size="sm" tone="muted">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                className={classNames(
                    'rounded-2xl bg-fill px-3.5',
                    props.multiline ? 'max-h-56 min-h-28 py-2.5 text-lg' : 'min-h-11 py-0 text-[17px]',
                )}
                {...props}
            />
            {error !== undefined && (
                <Text role="alert" size="sm" tone="destructive">
                    {error}
                </Text>
            )}
        </View>
    );
}
