import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import { requestCameraAccess } from './cameraAccess.js';

const BARCODE_TYPES = ['qr'];

/** `onError` must be stable: a new function asks for the permission again. */
export const Scanner = ({ isTorchOn, onScan, onError }) => {
  const [isGranted, setIsGranted] = useState(false);

  // Without the permission the library shows a black view, and reports nothing.
  useEffect(() => {
    requestCameraAccess().then(
      access => (access === 'granted' ? setIsGranted(true) : onError(access)),
      () => onError('unavailable'),
    );
  }, [onError]);

  return (
    isGranted && (
      <Camera
        style={StyleSheet.absoluteFill}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        scanThrottleDelay={500}
        allowedBarcodeTypes={BARCODE_TYPES}
        onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
        onError={() => onError('unavailable')}
      />
    )
  );
};
