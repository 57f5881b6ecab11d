import { listMissingPhotoSlots, MAX_PHOTO_COUNT, type Photo, type PhotoSlot } from '@lotmark/domain';
import { useRef, useState, type RefObject } from 'react';

import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useServices } from '../../context/services-context';
import { useShowToast } from '../../context/toast-context';
import { playRefusalHaptic, playShutterHaptic } from '../../lib/device/haptics';
import { PHOTO_LIMIT_MESSAGE } from '../../lib/inspection/describe-draft-error';
import type { CameraHandle } from '../../services/camera/camera';
import { useStackNavigation } from '../common/use-stack-navigation';

type Capture = Pick<Photo, 'key' | 'slot'>;

interface CaptureSession {
  slot: PhotoSlot;
  /** True while `slot` is a required slot without a photo. A capture then advances to the next such slot. */
  isSlotMissing: boolean;
  /** The photos taken since the camera opened. */
  captures: Capture[];
  isCapturing: boolean;
  selectSlot: (slot: PhotoSlot) => void;
  capturePhoto: () => Promise<void>;
  retakeLastPhoto: () => void;
  skipSlot: () => void;
}

export function useCaptureSession(
  cameraRef: RefObject<CameraHandle | null>,
  initialSlot: PhotoSlot,
): CaptureSession {
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { crashReporter } = useServices();
  const missingSlots = useDraft((draft): PhotoSlot[] => listMissingPhotoSlots(draft.inspection.photos));
  const isAtLimit = useDraft((draft) => draft.inspection.photos.length >= MAX_PHOTO_COUNT);
  const [slot, setSlot] = useState(initialSlot);
  const [skippedSlots, setSkippedSlots] = useState<PhotoSlot[]>([]);
  const [captures, setCaptures] = useState<Capture[]>([]);
  const [isCapturing, setIsCapturing] = useState(false);
  // A double tap can precede the render that disables the shutter.
  const isCapturingRef = useRef(false);
  const isSlotMissing = missingSlots.includes(slot);

  function advanceSlot(): void {
    const nextSlot = missingSlots.find(
      (candidate) => candidate !== slot && !skippedSlots.includes(candidate),
    );
    if (nextSlot) setSlot(nextSlot);
    else if (navigation.isFocused()) navigation.goBack();
  }

  function refuseCapture(message: string): void {
    playRefusalHaptic();
    showToast({ kind: 'warning', message });
  }

  async function capturePhoto(): Promise<void> {
    if (isCapturingRef.current || !cameraRef.current) return;
    if (isAtLimit) return refuseCapture(PHOTO_LIMIT_MESSAGE);

    isCapturingRef.current = true;
    setIsCapturing(true);
    playShutterHaptic();
    try {
      const key = await editor.addCapture(await cameraRef.current.takePicture(), slot);
      setCaptures([...captures, { key, slot }]);
      if (isSlotMissing) advanceSlot();
    } catch (error) {
      crashReporter.reportError(error, 'capturePhoto');
      refuseCapture("That photo wasn't saved. Check the phone's storage and try again.");
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  function retakeLastPhoto(): void {
    const lastCapture = captures.at(-1);
    if (!lastCapture) return;
    editor.deletePhoto(lastCapture.key);
    setCaptures(captures.slice(0, -1));
    setSlot(lastCapture.slot);
  }

  function skipSlot(): void {
    setSkippedSlots([...skippedSlots, slot]);
    advanceSlot();
  }

  return {
    slot,
    isSlotMissing,
    captures,
    isCapturing,
    selectSlot: setSlot,
    capturePhoto,
    retakeLastPhoto,
    skipSlot,
  };
}
