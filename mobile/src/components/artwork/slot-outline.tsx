import type { RequiredPhotoSlot } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { SLOT_OUTLINE_SVGS } from './slot-outline-svgs';
import { useColors } from '../../theme';

interface SlotOutlineProps {
  slot: RequiredPhotoSlot;
  color?: string;
  opacity?: number;
}

/** The line drawing of a photo slot, scaled to fit its parent. */
export function SlotOutline({ slot, color, opacity }: SlotOutlineProps): ReactElement {
  const colors = useColors();
  return (
    <SvgXml
      xml={SLOT_OUTLINE_SVGS[slot]}
      width="100%"
      height="100%"
      color={color ?? colors.primaryText}
      opacity={opacity}
    />
  );
}
