import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

type Status = 'granted' | 'denied' | 'undetermined';

export const fakeCamera = {
    status: 'granted' as Status,
    /** What the user chooses in the system's permission dialog. */
    dialogResult: 'granted' as Status,
    canStart: true,
};

export function resetFakeCamera() {
    Object.assign(fakeCamera, { status: 'granted', dialogResult: 'granted', canStart: true });
}

async function getCameraPermissionsAsync() {
    const { status } = fakeCamera;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

/** The native module of expo-camera. */
export const fakeCameraManager = {
    getCameraPermissionsAsync,
    requestCameraPermissionsAsync() {
        fakeCamera.status = fakeCamera.dialogResult;
        return getCameraPermissionsAsync();
    },
};

interface NativeCameraProps {
    ref: Ref<unknown>;
    onCameraReady(): void;
    onMountError(event: { nativeEvent: { message: string } }): void;
}

/** The native view of expo-camera. */
export function FakeNativeCamera({ ref, onCameraReady, onMountError, ...props }: NativeCameraProps) {
    useImperativeHandle(ref, () => ({ takePicture: async () => ({ uri: 'file:///cache/Camera/photo.jpg' }) }));
    useEffect(() => {
        if (fakeCamera.canStart) {
            onCameraReady();
        } else {
            onMountError({ nativeEvent: { message: 'Camera could not be started' } });
        }
    }, [onCameraReady, onMountError]);
    return <View testID="camera-preview" {...props} />;
}
