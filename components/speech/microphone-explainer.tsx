import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionExplainer } from '~/components/ui/permission-explainer';

export function MicrophoneExplainer({ children }: { children?: ReactNode }): ReactNode {
    const { t } = useTranslation('speech');
    return (
        <PermissionExplainer
            icon="mic-off-outline"
            title={t('voiceError.permissionDenied.title')}
            message={t('voiceError.permissionDenied.message')}>
            {children}
        </PermissionExplainer>
    );
}
