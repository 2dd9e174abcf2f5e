import { ServiceError } from '~/modules/api/service-error';

export type PackErrorCode =
    'pack_missing' | 'unsupported_format' | 'checksum_mismatch' | 'invalid_archive' | 'storage_full' | 'storage_failed';

/** A failure that the phone detects itself. It is a `ServiceError`, so callers handle it by its code like a failed request. */
export class PackError extends ServiceError {
    constructor(code: PackErrorCode, message: string) {
        super(code, message);
        this.name = 'PackError';
    }
}
