import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceError } from '~/modules/api/service-error';
import { useSizeFormatter } from './hooks/use-size-formatter';
import { PackNotice } from './pack-notice';

const MESSAGE_KEYS = new Map<string, ParseKeys<'pack'>>([
    ['network', 'error.connection'],
    ['timeout', 'error.connection'],
    ['pack_changed', 'error.changed'],
    ['checksum_mismatch', 'error.checksum'],
    ['invalid_archive', 'error.invalid'],
    ['unsupported_format', 'availability.unsupported'],
    ['storage_full', 'error.storageFull'],
    ['storage_failed', 'error.storageFailed'],
]);

interface PackErrorNoticeProps {
    error: ServiceError;
    /** The free space that the installation needs. */
    requiredBytes: number;
}

export function PackErrorNotice({ error, requiredBytes }: PackErrorNoticeProps): ReactNode {
    const { t } = useTranslation('pack');
    const formatSize = useSizeFormatter();
    const message = t(MESSAGE_KEYS.get(error.code) ?? 'error.server', { size: formatSize(requiredBytes) });
    return <PackNotice isError icon="alert-circle-outline" message={message} />;
}
