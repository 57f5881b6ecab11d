import { Camera as CameraPermissions, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from './camera';
import { toPermissionStatus } from '../permission-status';

/** The symbologies that manufacturers print on VIN labels. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'],
};

/** The capture is compressed again before upload, so the default of 1 would only cost time and storage. */
const CAPTURE_JPEG_QUALITY = 0.9;

function Preview({
  ref,
  accessibilityLabel,
  isTorchOn,
  onReady,
  onError,
  onBarcodeScanned,
}: CameraPreviewProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async (): Promise<string> => {
      const picture = await cameraViewRef.current?.takePictureAsync({ quality: CAPTURE_JPEG_QUALITY });
      if (!picture) throw new Error('takePicture was called on an unmounted camera preview');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait; without this, iOS stores a landscape capture sideways.
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeScanned && (({ data }) => onBarcodeScanned(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toPermissionStatus(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await CameraPermissions.requestCameraPermissionsAsync()),
  Preview,
};
