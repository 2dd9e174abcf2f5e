import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { ServicesContext } from '~/hooks/use-services';
import type { Services } from '~/modules/services';
import { expireToast } from '~/modules/toast';
import { createFakeAudio } from '~/test/fakes/fake-audio';
import { createFakeInference } from '~/test/fakes/fake-inference';
import { emitNetworkState } from '~/test/fakes/fake-netinfo';
import { createFakePhotos } from '~/test/fakes/fake-photos';
import { createFakeSharing } from '~/test/fakes/fake-sharing';
import { createFakeTranslationService } from '~/test/fakes/fake-translation-service';
import { createMemoryFileStore } from '~/test/fakes/memory-file-store';
import { resetStorage } from './storage';

beforeEach(resetStorage);
afterEach(() => act(async () => expireToast()));

export function createFakeServices() {
    return {
        translation: createFakeTranslationService(),
        files: createMemoryFileStore(),
        inference: createFakeInference(),
        audio: createFakeAudio(),
        sharing: createFakeSharing(),
        photos: createFakePhotos(),
    };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export interface RenderOptions {
    /** The route to open. */
    url?: string;
    /** Rendered inside the root layout at `/`, instead of the Translate screen. */
    element?: ReactElement;
    /** Replaces some of the fakes. */
    services?: Partial<Services>;
    isOnline?: boolean;
}

/** Advances the fake timers, and runs the promises and renders that follow. */
export function advanceTime(milliseconds: number) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setOnline(isOnline: boolean) {
    return act(async () => emitNetworkState(isOnline));
}

/** Renders the app's routes with fake services and fake timers. Each test starts with an empty storage. */
export async function renderApp({ url = '/', element, services: serviceOverrides, isOnline = true }: RenderOptions = {}) {
    const services = { ...createFakeServices(), ...serviceOverrides } as FakeServices;
    emitNetworkState(isOnline);
    const { getPathname, getSearchParams, unmount } = renderRouter(
        { appDir: 'app', overrides: element ? { index: () => element } : {} },
        { initialUrl: url, wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
    );
    await advanceTime(0);
    return { services, user: userEvent.setup(), getPathname, getSearchParams, unmount };
}
