import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../hooks';

export type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera permission, and reads it again when the trader returns from the system settings. */
export function useCameraStatus(): { cameraStatus: CameraStatus; markUnavailable: () => void } {
  const { camera } = usePlatform();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('pending');

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>): void {
      permission.then(
        (isGranted) => setCameraStatus(isGranted ? 'granted' : 'denied'),
        () => setCameraStatus('unavailable'),
      );
    }

    applyPermission(camera.requestPermission());
    // The prompt itself changes the app state, so prompting here would loop.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') applyPermission(camera.hasPermission());
    });
    return () => subscription.remove();
  }, [camera]);

  return { cameraStatus, markUnavailable: () => setCameraStatus('unavailable') };
}
