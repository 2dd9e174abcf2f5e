/**
 * A failed `TranslationService` call. `code` is the server's error code, or one that the client assigns: `network`, `timeout`,
 * `cancelled` or `invalid_response`. `status` is the HTTP status of an error response.
 */
export class ServiceError extends Error {
    constructor(
        readonly code: string,
        message: string,
        readonly status?: number,
    ) {
        super(message);
        this.name = 'ServiceError';
    }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
    return error instanceof ServiceError && codes.includes(error.code);
}
