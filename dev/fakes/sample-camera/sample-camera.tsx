import type { Camera, CameraPreviewProps } from '@lotmark/mobile/src/services/camera/camera';
import type { PermissionStatus } from '@lotmark/mobile/src/services/permission-status';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getSamplePictureName } from './sample-picture-name';
import { VinLabel } from './vin-label';

/** A VIN behind the import prefix that Code 39 labels carry. */
const SAMPLE_BARCODE = 'IJM1GL1VM6K1503214';
const SCAN_INTERVAL_MS = 1_000;

export interface SampleCamera extends Camera {
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which appears while `permission` is undetermined. */
  promptResult: PermissionStatus;
  /** The text that the scanner reads. With null, the label is in view but is never read. */
  barcode: string | null;
  /** When set, the next preview fails to start with this message. */
  mountError: string | null;
}

export function createSampleCamera(getPictureUri: (pictureName: string) => string): SampleCamera {
  function Preview({
    ref,
    accessibilityLabel,
    onReady,
    onError,
    onBarcodeScanned,
  }: CameraPreviewProps): ReactNode {
    const pictureUri = getPictureUri(getSamplePictureName(accessibilityLabel));
    useImperativeHandle(ref, () => ({ takePicture: async () => pictureUri }));

    const startCamera = useEffectEvent(() => {
      if (camera.mountError) onError(new Error(camera.mountError));
      else onReady?.();
    });
    const scanBarcode = useEffectEvent(() => {
      if (camera.barcode && !camera.mountError) onBarcodeScanned?.(camera.barcode);
    });
    useEffect(() => {
      startCamera();
      const timer = setInterval(() => scanBarcode(), SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.preview}>
        {onBarcodeScanned ? (
          <VinLabel barcode={camera.barcode ?? SAMPLE_BARCODE} />
        ) : (
          <SamplePicture uri={pictureUri} />
        )}
      </View>
    );
  }

  const camera: SampleCamera = {
    permission: 'granted',
    promptResult: 'granted',
    barcode: SAMPLE_BARCODE,
    mountError: null,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.promptResult;
      return camera.permission;
    },
    Preview,
  };
  return camera;
}

/** The pictures are landscape, so their top and bottom edges are stretched to fill a portrait viewfinder. */
function SamplePicture({ uri }: { uri: string }): ReactNode {
  return (
    <>
      <View style={styles.edge}>
        <Image source={{ uri }} style={[styles.stretched, { top: 0, transformOrigin: 'top' }]} />
      </View>
      <Image source={{ uri }} style={styles.picture} />
      <View style={styles.edge}>
        <Image
          source={{ uri }}

          style={[styles.stretched, { bottom: 0, transformOrigin: 'bottom' }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 4 / 3, marginVertical: -1 },
  edge: { flex: 1, overflow: 'hidden' },
  stretched: { position: 'absolute', width: '100%', aspectRatio: 4 / 3, transform: [{ scaleY: 100 }] },
});
