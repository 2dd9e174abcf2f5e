import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '~/modules/toast';
import { IconButton, type IconButtonLook } from './icon-button';

interface CopyButtonProps extends IconButtonLook {
    text: string;
    label?: string;
    disabled?: boolean;
}

export function CopyButton({ text, label, ...props }: CopyButtonProps): ReactNode {
    const { t } = useTranslation();

    async function copyText(): Promise<void> {
        const isCopied = await setStringAsync(text).catch(() => false);
        showToast({ message: t(isCopied ? 'copied' : 'copyFailed') });
    }

    return <IconButton icon="copy-outline" label={label ?? t('copy')} onPress={copyText} {...props} />;
}
