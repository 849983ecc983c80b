import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';

/** Asks for the camera if needed. Resolves with 'granted', 'denied' or 'unavailable'. */
export const requestCameraAccess = async () => {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.GRANTED) return 'granted';
  return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
};
