import { createContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { useRequiredContext } from '../../../context/use-required-context';

export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** When it mounts, scrolls the enclosing `StackScreen` to the top of its parent. It takes no space. */
export function ScrollAnchor(): ReactElement {
  const scrollToView = useRequiredContext(ScrollToViewContext, 'ScrollToViewContext');
  const viewRef = useRef<ViewInstance>(null);
  const hasScrolledRef = useRef(false);

  function handleLayout(): void {
    if (viewRef.current && !hasScrolledRef.current) scrollToView(viewRef.current);
    hasScrolledRef.current = true;
  }

  return <View ref={viewRef} onLayout={handleLayout} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, width: 1, height: 1 },
});
