import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { getApiUrl } from '~/modules/api/api-url';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import { createPhoneAudio } from '~/modules/device/phone-audio';
import { createPhoneFileStore } from '~/modules/device/phone-file-store';
import { createPhoneInference } from '~/modules/device/phone-inference';
import { createPhonePhotos } from '~/modules/device/phone-photos';
import { createPhoneSharing } from '~/modules/device/phone-sharing';
import type { Services } from '~/modules/services';
import { AppRoot } from './app-root';

const files = createPhoneFileStore();

const services: Services = {
    translation: createAxiosTranslationService(getApiUrl()),
    files,
    inference: createPhoneInference(files),
    audio: createPhoneAudio(),
    sharing: createPhoneSharing(),
    photos: createPhonePhotos(),
};

registerRootComponent(() => <AppRoot services={services} />);
