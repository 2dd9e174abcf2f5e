import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { AppRoot } from '~/app-root';
import { getDevelopmentApiUrl } from '~/modules/api/api-url';
import { createAxiosTranslationService } from '~/modules/api/axios-translation-service';
import type { Services } from '~/modules/services';
import { createBrowserAudio } from './browser-audio';
import { createBrowserFileStore } from './browser-file-store';
import { createBrowserInference } from './browser-inference';
import { createBrowserPhotos } from './browser-photos';
import { createBrowserSharing } from './browser-sharing';
import { EmptyAdBanner } from './empty-ad-banner';
import './preview.css';

declare global {
    interface Window {
        /** The backend of a Chromium test. */
        testApiUrl?: string;
    }
}

const apiUrl = window.testApiUrl || process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl(window.location.hostname);
const files = createBrowserFileStore();

const services: Services = {
    translation: createAxiosTranslationService(apiUrl),
    AdBanner: EmptyAdBanner,
    files,
    inference: createBrowserInference(files),
    audio: createBrowserAudio(),
    sharing: createBrowserSharing(),
    photos: createBrowserPhotos(),
};

registerRootComponent(() => <AppRoot services={services} />);
