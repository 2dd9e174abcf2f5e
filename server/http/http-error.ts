/** An error whose `code` and `message` are sent to the client. `message` never contains user text. */
export class HttpError extends Error {
    constructor(
        readonly statusCode: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
        this.name = 'HttpError';
    }
}

export function createOverloadError(queueName: string): HttpError {
    return new HttpError(503, 'overloaded', `The ${queueName} queue is full`);
}
