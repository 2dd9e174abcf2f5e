import { beforeEach, jest } from '@jest/globals';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { resetFakeCamera } from '~/test/fakes/fake-expo-camera';

type FakeCameraModule = typeof import('~/test/fakes/fake-expo-camera');

jest.mock('expo-camera/build/ExpoCamera', () => jest.requireActual<FakeCameraModule>('~/test/fakes/fake-expo-camera').FakeNativeCamera);
jest.mock(
    'expo-camera/build/ExpoCameraManager',
    () => jest.requireActual<FakeCameraModule>('~/test/fakes/fake-expo-camera').fakeCameraManager,
);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

beforeEach(() => {
    resetFakeCamera();
    const asset = { uri: 'file:///cache/ImagePicker/photo.jpg', width: 1200, height: 1600 };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
});
