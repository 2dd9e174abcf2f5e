import { imageJobRepository } from '~/db/repositories/image-jobs.repository';
import { checkIsOnline } from '~/modules/connectivity';
import { createImageJobs, type ImageJobs } from '~/modules/image-jobs/image-jobs';
import type { Services } from '~/modules/services';
import { memoizeByReference } from '~/utils/memoize-by-reference';
import { useServices } from './use-services';
import { getTranslator } from './use-translator';

/** All screens share one instance, and so one queue. */
const getImageJobs = memoizeByReference((services: Services): ImageJobs => {
    const { translation: service, files } = services;
    return createImageJobs({ repository: imageJobRepository, files, service, translate: getTranslator(services), checkIsOnline });
});

export function useImageJobs(): ImageJobs {
    return getImageJobs(useServices());
}
