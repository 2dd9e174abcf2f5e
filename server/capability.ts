import type { FastifyBaseLogger } from 'fastify';
import type { CapabilityName, CapabilityStatus } from '~/modules/api/schemas/health';
import { HttpError } from './http/http-error';

/** A service that is prepared in the background while the server already listens. */
export class Capability<Service> {
    status: CapabilityStatus = 'preparing';
    /** The cause and remedy, when `status` is `unavailable`. */
    reason?: string;
    /** Resolves when preparation ends: to the service, or to undefined when it failed. */
    readonly settled: Promise<Service | undefined>;
    private service?: Service;

    constructor(
        readonly name: CapabilityName,
        preparation: Promise<Service>,
        logger: FastifyBaseLogger,
    ) {
        this.settled = preparation.then(
            service => {
                this.service = service;
                this.status = 'ready';
                logger.info(`${name} is ready`);
                return service;
            },
            (error: Error) => {
                this.reason = error.message;
                this.status = 'unavailable';
                logger.warn(`${name} is unavailable: ${error.message}`);
                return undefined;
            },
        );
    }

    /** Returns the service, or throws a 503 whose code is `preparing` or `unavailable`. */
    getService(): Service {
        if (this.service === undefined) {
            const detail = this.reason ? `: ${this.reason}` : '';
            throw new HttpError(503, this.status, `${this.name} is ${this.status}${detail}`);
        }
        return this.service;
    }
}
