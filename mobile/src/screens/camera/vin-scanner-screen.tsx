import { extractVin } from '@lotmark/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraViewfinder } from '../../components/camera/camera-viewfinder';
import { Button } from '../../components/common/ui/button';
import { useDraftManager } from '../../context/drafts-context';
import { useAnnouncement } from '../../hooks/common/use-announcement';
import { playSuccessHaptic } from '../../lib/device/haptics';
import type { ScreenProps } from '../../lib/navigation/routes';
import { FIXED_COLORS, RADIUS, SPACING } from '../../theme';

export function VinScannerScreen({ route, navigation }: ScreenProps<'VinScanner'>): ReactElement {
  const { createEditor } = useDraftManager();
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);
  // The callback repeats, and unsetting it would restart the camera on Android.
  const hasFoundVinRef = useRef(false);
  const hint = hasSeenOtherBarcode
    ? "That barcode isn't a VIN. Try another label."
    : 'Hold the barcode inside the frame';
  useAnnouncement(hint);

  function handleBarcodeScanned(scannedText: string): void {
    if (hasFoundVinRef.current) return;

    const vin = extractVin(scannedText);
    if (!vin) {
      setHasSeenOtherBarcode(true);
      return;
    }
    hasFoundVinRef.current = true;
    createEditor(route.params.draftId).setFields({ vin });
    playSuccessHaptic();
    if (navigation.isFocused()) navigation.goBack();
  }

  const typeButton = (
    <Button
      label="Type it instead"
      icon="keypad"
      variant="secondary"
      onPress={navigation.goBack}
      style={styles.button}
    />
  );

  return (
    <CameraViewfinder
      fallbackControls={typeButton}
      title="Scan the VIN"
      subtitle="Door frame or windscreen"
      hint={hint}
      previewProps={{ accessibilityLabel: 'VIN barcode', onBarcodeScanned: handleBarcodeScanned }}
      overlay={<View style={[styles.frame, hasSeenOtherBarcode && styles.warningFrame]} />}
    >
      {typeButton}
    </CameraViewfinder>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, borderWidth: 3, borderColor: FIXED_COLORS.white, borderRadius: RADIUS.sheet },
  warningFrame: { borderColor: FIXED_COLORS.brandAmber },
  button: { margin: SPACING.large },
});
