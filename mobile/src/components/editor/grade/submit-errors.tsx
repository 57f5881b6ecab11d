import { formatCount } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDraft } from '../../../context/draft-scope';
import type { EditorSection } from '../../../lib/drafts/draft';
import { validateDraft, type DraftError } from '../../../lib/drafts/validate-draft';
import { describeDraftError } from '../../../lib/inspection/describe-draft-error';
import { createThemedStyles } from '../../../theme';
import { ErrorBanner } from '../../common/feedback/error-banner';
import { ScrollAnchor } from '../../common/layout/scroll-anchor';
import { AppText } from '../../common/ui/app-text';
import { ListCard } from '../../common/ui/card';
import type { IconName } from '../../common/ui/icon';
import { IconBadge } from '../../common/ui/icon-badge';
import { ListRow } from '../../common/ui/list-row';
import { Touchable } from '../../common/ui/touchable';

const SECTION_ICONS: Record<EditorSection, IconName> = {
  vehicle: 'car',
  checklist: 'list',
  defects: 'hammer',
  photos: 'camera',
  grade: 'ribbon',
};

export function SubmitErrors({
  onErrorPress,
}: {
  onErrorPress: (error: DraftError) => void;
}): ReactElement | null {
  const styles = useStyles();
  const errors = validateDraft(useDraft((draft) => draft));
  if (errors.length === 0) return null;

  return (
    <ListCard style={styles.card}>
      <View style={styles.header}>
        <ScrollAnchor />
        <ErrorBanner title={`${formatCount(errors.length, 'thing')} to fix before you submit`} />
      </View>
      {errors.map((error) => {
        const { section, message, actionLabel } = describeDraftError(error);
        return (
          <Touchable key={JSON.stringify(error)} aria-label={message} onPress={() => onErrorPress(error)}>
            <ListRow
              title={message}
              leading={<IconBadge icon={SECTION_ICONS[section]} tone="danger" />}
              trailing={
                <AppText variant="label" color="primaryText">
                  {actionLabel}
                </AppText>
              }
            />
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.majorPanel },
  header: { backgroundColor: colors.dangerFill },
}));
