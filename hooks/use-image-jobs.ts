import { imageJobRepository } from '~/db/repositories/image-jobs.repository';
import type { Translator } from '~/modules/api/fallback-translator';
import { checkIsOnline } from '~/modules/connectivity';
import { createImageJobs, type ImageJobs } from '~/modules/image-jobs/image-jobs';
import type { Services } from '~/modules/services';
import { useServices } from './use-services';
import { useTranslator } from './use-translator';

/** All screens share one instance, and so one queue. */
const jobsByServices = new WeakMap<Services, ImageJobs>();

function getImageJobs(services: Services, translate: Translator): ImageJobs {
    const { translation: service, files } = services;
    const jobs =
        jobsByServices.get(services) ?? createImageJobs({ repository: imageJobRepository, files, service, translate, checkIsOnline });
    jobsByServices.set(services, jobs);
    return jobs;
}

export function useImageJobs(): ImageJobs {
    return getImageJobs(useServices(), useTranslator());
}
