import {
  DEFECT_TYPE_LABELS,
  formatCount,
  PHOTO_SLOT_LABELS,
  REQUIRED_PHOTO_SLOTS,
  type PhotoSlot,
} from '@lotmark/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SlotOutline } from '../../components/artwork/slot-outline';
import { CameraViewfinder } from '../../components/camera/camera-viewfinder';
import { ShutterButton } from '../../components/camera/shutter-button';
import { CaptureStrip, SlotStrip } from '../../components/camera/slot-strip';
import { Flex, Row } from '../../components/common/layout/row';
import { TextButton } from '../../components/common/ui/text-button';
import { DraftScope, useDraft } from '../../context/draft-scope';
import { useCaptureSession } from '../../hooks/camera/use-capture-session';
import { useAnnouncement } from '../../hooks/common/use-announcement';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import type { ScreenProps } from '../../lib/navigation/routes';
import type { CameraHandle } from '../../services/camera/camera';
import { FIXED_COLORS, SPACING } from '../../theme';

const WHOLE_CAR_HINT = 'Fit the whole car inside the outline';
const SLOT_HINTS: Record<PhotoSlot, string> = {
  front: WHOLE_CAR_HINT,
  left: WHOLE_CAR_HINT,
  rear: WHOLE_CAR_HINT,
  right: WHOLE_CAR_HINT,
  interior: 'Show the dashboard and both front seats',
  odometer: 'Ignition on, so the reading is lit',
  defect: 'Get close, with a hand or key for scale',
  other: 'Anything the buyer should see',
};

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  return (
    <DraftScope draftId={route.params.draftId}>
      <GuidedCamera initialSlot={route.params.slot} />
    </DraftScope>
  );
}

function GuidedCamera({ initialSlot }: { initialSlot: PhotoSlot }): ReactElement {
  const navigation = useStackNavigation();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const session = useCaptureSession(cameraRef, initialSlot);
  const defectType = useDraft((draft) => draft.defectForm?.values.type);
  const { slot, captures, isCapturing } = session;
  const isRequiredSlot = slot !== 'defect' && slot !== 'other';
  const title = slot === 'defect' && defectType ? DEFECT_TYPE_LABELS[defectType] : PHOTO_SLOT_LABELS[slot];
  useAnnouncement(title);

  return (
    <CameraViewfinder
      title={title}
      subtitle={
        isRequiredSlot
          ? `${REQUIRED_PHOTO_SLOTS.indexOf(slot) + 1} of ${REQUIRED_PHOTO_SLOTS.length}`
          : `${formatCount(captures.length, 'photo')} taken`
      }
      hint={SLOT_HINTS[slot]}
      previewProps={{ ref: cameraRef, accessibilityLabel: title }}
      onReadyChange={setIsReady}
      overlay={isRequiredSlot && <SlotOutline slot={slot} color={FIXED_COLORS.white} />}
    >
      {isRequiredSlot ? (
        <SlotStrip currentSlot={slot} onSelect={session.selectSlot} />
      ) : (
        <CaptureStrip photoKeys={captures.map(({ key }) => key)} />
      )}
      <Row style={styles.controls}>
        <Flex>
          <TextButton
            label="Retake"
            color="onSolid"
            isDisabled={captures.length === 0 || isCapturing}
            onPress={session.retakeLastPhoto}
          />
        </Flex>
        <ShutterButton isBusy={!isReady || isCapturing} onPress={session.capturePhoto} />
        <Flex>
          <TextButton
            label={session.isSlotMissing ? 'Skip' : 'Done'}
            color="onSolid"
            isDisabled={isCapturing}
            onPress={session.isSlotMissing ? session.skipSlot : navigation.goBack}
          />
        </Flex>
      </Row>
    </CameraViewfinder>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.large },
});
