import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './footer';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollToViewContext } from './scroll-anchor';
import { createThemedStyles, SPACING } from '../../../theme';

export interface StackScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** A new key starts the content at the top. */
  contentKey?: string;
}

/** The frame of a pushed screen: header, scrolling content that keeps the focused field in view, footer. */
export function StackScreen({
  children,
  footer,
  contentKey,
  ...headerProps
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToView(view: ViewInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      const target = { y: Math.max(0, top - SPACING.gutter), animated: !isMotionReduced };
      // Android runs a scroll command before it mounts the new content, and would clamp it to the old height.
      requestAnimationFrame(() => scrollRef.current?.scrollTo(target));
    });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.large}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter },
}));
