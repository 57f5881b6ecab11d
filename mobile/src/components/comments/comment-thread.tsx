import type { Comment, Job } from '@lotmark/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';

import { CommentMenuSheet } from './comment-menu-sheet';
import { CommentRow } from './comment-row';
import { useComments } from '../../hooks/comments/use-comments';
import { useMarkCommentsRead } from '../../hooks/comments/use-unread-comments';
import { SPACING } from '../../theme';
import { EmptyState } from '../common/feedback/empty-state';
import { QueryPlaceholder } from '../common/feedback/query-placeholder';

/** Memoized, so that typing in the composer does not render the thread. */
export const CommentThread = memo(function CommentThread({ job }: { job: Job }): ReactElement {
  const result = useComments(job.id);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const comments = result.data;
  useMarkCommentsRead(job);

  if (!comments?.length) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {comments ? (
          <EmptyState
            icon="chatbubbles"
            title="No comments yet"
            message="Everyone on this job, including the customer, can read and reply."
          />
        ) : (
          <QueryPlaceholder result={result} subject="the comments" layout="rows" />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <FlatList
        inverted
        data={comments}
        renderItem={({ item, index }) => {
          const previousComment = comments[index + 1];
          const isFirstOfDay = !previousComment || !isSameDay(previousComment.createdAt, item.createdAt);
          return (
            <CommentRow comment={item} isFirstOfDay={isFirstOfDay} onMenuPress={() => setMenuComment(item)} />
          );
        }}
        onEndReached={result.loadMore}
        ListFooterComponent={
          result.isLoadingMore ? <ActivityIndicator aria-label="Loading earlier comments" /> : undefined
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.thread]}
      />
      {menuComment && <CommentMenuSheet comment={menuComment} onClose={() => setMenuComment(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  // The list is inverted, so its end is the top of the screen.
  thread: { justifyContent: 'flex-end' },
});
