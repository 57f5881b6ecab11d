import { ROLE_LABELS, type Comment } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '../../context/auth-context';
import { formatDay, formatTime } from '../../lib/format/format-date';
import { joinDetails } from '../../lib/format/format-text';
import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { AppText, Caption } from '../common/ui/app-text';
import { Avatar } from '../common/ui/avatar';
import { IconButton } from '../common/ui/icon-button';

interface CommentRowProps {
  comment: Comment;
  isFirstOfDay: boolean;
  onMenuPress: () => void;
}

export function CommentRow({ comment, isFirstOfDay, onMenuPress }: CommentRowProps): ReactElement {
  const styles = useStyles();
  const isOwn = comment.authorId === useCurrentUser().id;
  const isEdited = comment.editedAt !== null && !comment.deleted;

  return (
    <View style={styles.container}>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="secondaryText" isCentered>
          {formatDay(comment.createdAt)}
        </AppText>
      )}
      <Row align="flex-start" style={styles.row}>
        <Avatar name={comment.authorName} userRole={comment.authorRole} size={36} />
        <Flex gap="tiny">
          <AppText variant="bodyStrong">
            {isOwn ? 'You' : comment.authorName}{' '}
            <Caption>
              {joinDetails(
                ROLE_LABELS[comment.authorRole],
                formatTime(comment.createdAt),
                isEdited && 'edited',
              )}
            </Caption>
          </AppText>
          <View style={[styles.bubble, isOwn && styles.ownBubble]}>
            {comment.deleted ? (
              <AppText color="secondaryText" style={styles.removed}>
                Comment removed
              </AppText>
            ) : (
              <AppText selectable>{comment.text}</AppText>
            )}
          </View>
        </Flex>
        {isOwn && !comment.deleted && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Comment menu"
            color="secondaryText"
            onPress={onMenuPress}
            style={styles.menuButton}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.gap, paddingBottom: SPACING.gutter },
  row: { gap: 10 },
  bubble: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: 4,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  ownBubble: { backgroundColor: colors.infoFill },
  removed: { fontStyle: 'italic' },
  menuButton: { marginHorizontal: -10, marginTop: SPACING.large },
}));
