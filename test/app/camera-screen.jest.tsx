import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fakeCamera } from '~/test/fakes/fake-expo-camera';
import { getJobs, openCamera } from '~/test/support/capture-photo';

const { launchImageLibraryAsync } = jest.requireMock<typeof import('expo-image-picker')>('expo-image-picker');

function returnToApp() {
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
    return act(async () => listeners.forEach(listener => listener('active')));
}

test('asks for the camera on the first visit and shows the preview', async () => {
    fakeCamera.status = 'undetermined';
    await openCamera();
    expect(screen.getByTestId('camera-preview')).toBeTruthy();
});

test('a denied permission shows the explainer instead of the shutter', async () => {
    fakeCamera.status = 'denied';
    await openCamera();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a permission granted in the device settings starts the preview', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    fakeCamera.status = 'denied';
    await openCamera();
    fakeCamera.status = 'granted';
    await returnToApp();
    expect(screen.getByTestId('camera-preview')).toBeTruthy();
});

test('gallery import works without the camera permission', async () => {
    fakeCamera.status = 'denied';
    const { pressControl } = await openCamera();
    await pressControl('Import from gallery');
    expect(screen.getByText('Verboden toegang')).toBeTruthy();
});

test('a cancelled import creates no job', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    const { pressControl, getPathname } = await openCamera();
    await pressControl('Import from gallery');
    expect([getPathname(), getJobs()]).toEqual(['/camera', []]);
});

test('a picture that cannot be decoded is reported', async () => {
    const { pressControl } = await openCamera({ services: { photos: { preparePhoto: () => Promise.reject(new Error('Corrupt')) } } });
    await pressControl('Import from gallery');
    expect(screen.getByText('Couldn’t open that picture. Choose another one.')).toBeTruthy();
});

test('a full disk is reported and leaves no job or file', async () => {
    const { capturePhoto, services } = await openCamera();
    services.files.capacityBytes = 0;
    await capturePhoto('Ingang');
    expect(screen.getByText(/Free up some storage/)).toBeTruthy();
    expect([getJobs(), services.files.listPaths()]).toEqual([[], []]);
});

test('a camera that does not start can be tried again', async () => {
    fakeCamera.canStart = false;
    const { pressControl } = await openCamera();
    fakeCamera.canStart = true;
    await pressControl('Retry');
    expect(screen.getByRole('button', { name: 'Take photo', disabled: false })).toBeTruthy();
});

test('the torch switch reaches the camera', async () => {
    const { pressControl } = await openCamera();
    await pressControl('Flashlight', 'switch');
    expect(screen.getByTestId('camera-preview').props.enableTorch).toBe(true);
});

test('the camera stops while a photo is shown', async () => {
    const { capturePhoto } = await openCamera();
    await capturePhoto('Ingang');
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

test('a photo taken offline is listed as pending', async () => {
    const { capturePhoto, pressControl } = await openCamera({ isOnline: false });
    await capturePhoto('Ingang');
    await pressControl('Back');
    await pressControl('1 photo pending');
    expect(screen.getByText('Pending')).toBeTruthy();
});
