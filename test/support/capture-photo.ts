import { screen } from '@testing-library/react-native';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import './camera-mocks';
import { advanceTime, renderApp, type RenderOptions } from './render-app';

/** The blocks lie below each other, and together cover the photo. */
export function buildRecognition(texts: string[]) {
    const blocks = texts.map((text, index) => ({ text, box: { x: 0, y: index / texts.length, width: 1, height: 1 / texts.length } }));
    return { text: texts.join('\n\n'), blocks };
}

export function getJobs() {
    return imageJobsCollection.store.getState().records;
}

export async function openCamera(options: RenderOptions = {}) {
    const app = await renderApp({ url: '/camera', ...options });

    async function pressControl(name: string | RegExp, role = 'button') {
        await app.user.press(screen.getAllByRole(role, { name }).at(-1)!);
        await advanceTime(0);
    }

    /** Takes a photo in which the backend recognizes `texts`. */
    async function capturePhoto(...texts: string[]) {
        app.services.translation.recognition = buildRecognition(texts);
        await pressControl('Take photo');
    }

    return { ...app, pressControl, capturePhoto };
}
