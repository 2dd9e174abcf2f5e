import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends TextInputProps {
    value: string;
    onChangeText: (text: string) => void;
    /** The accessibility label and default placeholder. */
    label?: string;
}

export function SearchField({ label, className, ...props }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className={classNames('flex-row items-center rounded-2xl bg-fill pl-3', className)}>
            <Icon name="search-outline" size={18} color="muted" />
            <TextInput
                role="searchbox"
                aria-label={label ?? t('search')}
                placeholder={label ?? t('search')}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-11 min-w-0 flex-1 px-2 py-0 text-[15px]"
                {...props}
            />
            {props.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('clearSearch')}
                    variant="plain"
                    color="muted"
                    onPress={() => props.onChangeText('')}
                />
            )}
        </View>
    );
}
