import { i18n } from '~/i18n/i18n';
import type { ImageJob } from '~/modules/image-jobs/image-job';

export function describeJobStatus({ status, error, recognizedText }: ImageJob): string {
    if (status === 'failed') {
        return i18n.t(`camera:error.${error ?? 'recognition_failed'}.title`);
    }
    if (status === 'processing') {
        return i18n.t(recognizedText === null ? 'camera:status.recognizing' : 'camera:status.translating');
    }
    return i18n.t(`camera:status.${status}`);
}
