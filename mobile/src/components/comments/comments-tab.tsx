import type { Job } from '@lotmark/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommentComposer } from './comment-composer';
import { CommentThread } from './comment-thread';
import type { CommentComposerState } from '../../hooks/comments/use-comment-composer';
import { SPACING } from '../../theme';
import { Footer } from '../common/layout/footer';

interface CommentsTabProps {
  job: Job;
  composer: CommentComposerState;
  tabs: ReactNode;
}

export function CommentsTab({ job, composer, tabs }: CommentsTabProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    // The keyboard covers the footer's safe-area padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.tab}>
      <View style={styles.tabs}>{tabs}</View>
      <CommentThread job={job} />
      <Footer>
        <CommentComposer composer={composer} />
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  tabs: { padding: SPACING.gutter },
});
