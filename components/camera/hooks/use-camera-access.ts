import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useForegroundEffect } from '~/hooks/use-foreground-effect';

export interface CameraAccess {
    status: 'checking' | 'granted' | 'denied';
    /** Defined while the system can still show its permission dialog. */
    requestAgain?: () => void;
}

/** Asks for the camera on the first visit, and notices a change that the user makes in the device settings. */
export function useCameraAccess(): CameraAccess {
    const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
    const [isChecking, setIsChecking] = useState(true);

    useEffect(() => {
        // The explainer is shown when the permission cannot be read.
        getPermission()
            .then(({ status }) => (status === 'undetermined' ? requestPermission() : undefined))
            .catch(() => undefined)
            .then(() => setIsChecking(false));
    }, [getPermission, requestPermission]);
    useForegroundEffect(getPermission);

    if (permission?.granted) {
        return { status: 'granted' };
    }
    return { status: isChecking ? 'checking' : 'denied', requestAgain: permission?.canAskAgain ? requestPermission : undefined };
}
