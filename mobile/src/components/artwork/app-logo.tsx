import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '../../theme/logo-svg';

export function AppLogo({ size }: { size: number }): ReactElement {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} />;
}
