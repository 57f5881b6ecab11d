import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/services-context';
import { useCameraPermission } from '../../hooks/camera/use-camera-permission';
import type { CameraPreviewProps } from '../../services/camera/camera';
import { FIXED_COLORS, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/ui/app-text';
import { Button } from '../common/ui/button';
import { IconButton } from '../common/ui/icon-button';
import { DarkMessage, DarkScreen } from '../photos/dark-screen';

interface CameraViewfinderProps {
  title: string;
  subtitle: string;
  hint: string;
  previewProps: Omit<CameraPreviewProps, 'isTorchOn' | 'onReady' | 'onError'>;
  onReadyChange?: (isReady: boolean) => void;
  overlay: ReactNode;
  /** The controls beneath the preview. */
  children: ReactNode;
  /** Shown beneath the message while there is no preview. */
  fallbackControls?: ReactNode;
}

/** A camera screen with its torch, and its permission and error states. */
export function CameraViewfinder({
  title,
  subtitle,
  hint,
  previewProps,
  onReadyChange,
  overlay,
  children,
  fallbackControls,
}: CameraViewfinderProps): ReactElement {
  const { camera, crashReporter } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // A notification can open a job above the camera, which must then release the sensor and the torch.
  const isPreviewMounted = permission.status === 'granted' && !hasFailed && isFocused;

  useEffect(() => {
    if (!isPreviewMounted) onReadyChange?.(false);
  }, [isPreviewMounted, onReadyChange]);

  function handleError(error: Error): void {
    crashReporter.reportError(error, 'cameraPreview');
    setHasFailed(true);
  }

  if (permission.status !== 'granted' || hasFailed) {
    return (
      <DarkScreen title={title} subtitle={subtitle}>
        {permission.status === 'undetermined' && (
          <DarkMessage
            icon="camera-outline"
            title="Lotmark needs the camera"
            message="It scans the VIN and takes the photos of an inspection."
          >
            <Button label="Continue" onPress={permission.request} />
          </DarkMessage>
        )}
        {permission.status === 'denied' && (
          <DarkMessage
            icon="videocam-off-outline"
            title="Camera access is off"
            message="Allow the camera in Settings to scan the VIN and take photos."
          >
            <Button label="Open Settings" icon="settings-outline" onPress={permission.openSettings} />
          </DarkMessage>
        )}
        {permission.status === 'granted' && (
          <DarkMessage
            icon="alert-circle-outline"
            title="The camera didn't start"
            message="Close any other app that uses it, then try again. Your inspection is saved."
          >
            <Button label="Try again" icon="refresh" onPress={() => setHasFailed(false)} />
          </DarkMessage>
        )}
        {fallbackControls}
      </DarkScreen>
    );
  }

  return (
    <DarkScreen
      title={title}
      subtitle={subtitle}
      headerTrailing={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          color="onSolid"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <View style={styles.preview}>
        {isPreviewMounted && (
          <camera.Preview
            {...previewProps}
            isTorchOn={isTorchOn}
            onReady={() => onReadyChange?.(true)}
            onError={handleError}
          />
        )}
        <View style={styles.overlay}>{overlay}</View>
        <View style={styles.hint}>
          <AppText variant="captionStrong" color="onSolid" isCentered>
            {hint}
          </AppText>
        </View>
      </View>
      {children}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.viewerSurface },
  // The tint keeps a white outline visible against a bright sky or a white car.
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACING.gap,
    backgroundColor: FIXED_COLORS.previewTint,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    bottom: SPACING.gutter,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.photoOverlay,
  },
});
