import { useCameraPermissions } from 'expo-camera';
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Asks for the camera, and never for the photo library: the system picker needs no permission.
 * Both are read again when the user returns from the system settings.
 * @returns {{cameraStatus: 'pending' | 'granted' | 'denied', isGalleryDenied: boolean}}
 */
export function useCapturePermissions() {
  const [camera, , refreshCamera] = useCameraPermissions({ request: true });
  const [gallery, , refreshGallery] = useMediaLibraryPermissions();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      refreshCamera();
      refreshGallery();
    });
    return () => subscription.remove();
  }, [refreshCamera, refreshGallery]);

  const answeredStatus = camera?.granted ? 'granted' : 'denied';
  return {
    cameraStatus: camera ? answeredStatus : 'pending',
    isGalleryDenied: gallery?.status === 'denied',
  };
}
