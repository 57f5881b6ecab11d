import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from '../permission-status';

export interface CameraHandle {
  /** Resolves with the URI of a temporary file. Call after `onReady`, one capture at a time. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  /** Names the subject for screen readers, for example "Left side" or "Dent". */
  accessibilityLabel: string;
  isTorchOn: boolean;
  onReady?: () => void;
  onError: (error: Error) => void;
  /** Enables barcode scanning. Repeats while a barcode is in view. */
  onBarcodeScanned?: (scannedText: string) => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Fills its parent. Render overlays as siblings. */
  Preview: ComponentType<CameraPreviewProps>;
}
