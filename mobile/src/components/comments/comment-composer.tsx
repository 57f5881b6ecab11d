import type { ReactElement } from 'react';

import type { CommentComposerState } from '../../hooks/comments/use-comment-composer';
import { createThemedStyles } from '../../theme';
import { ApiErrorBanner } from '../common/feedback/error-banner';
import { FieldMessage } from '../common/forms/field';
import { TextBox } from '../common/forms/text-box';
import { Flex, Row } from '../common/layout/row';
import { IconButton } from '../common/ui/icon-button';

export function CommentComposer({ composer }: { composer: CommentComposerState }): ReactElement {
  const styles = useStyles();
  const { text, setText, validationError, canSend, isSending, errorReason, send } = composer;

  return (
    <>
      <ApiErrorBanner reason={errorReason} />
      <FieldMessage error={validationError} />
      <Row align="flex-end">
        <Flex>
          <TextBox
            label="Comment"
            placeholder="Write a comment"
            value={text}
            onChangeText={setText}
            isInvalid={validationError !== undefined}
            multiline
            rows={text === '' ? 1 : undefined}
          />
        </Flex>
        <IconButton
          icon="arrow-up"
          label="Send comment"
          color={canSend ? 'onSolid' : 'placeholderText'}
          isBusy={isSending}
          onPress={send}
          style={canSend ? styles.enabledButton : styles.idleButton}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  enabledButton: { backgroundColor: colors.primary },
  idleButton: { backgroundColor: colors.neutralFill },
}));
