import type { ReactElement } from 'react';

import { SaveFailureBanner } from './save-status';
import { useDraft } from '../../context/draft-scope';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { Banner } from '../common/feedback/banner';

/** What the agent needs to know in every section. */
export function EditorBanners(): ReactElement {
  const navigation = useStackNavigation();
  const draftId = useDraft((draft) => draft.id);
  const returnReason = useDraft((draft) => draft.job.returnReason);
  const hasUnfinishedDefect = useDraft((draft) => draft.defectForm !== null);

  return (
    <>
      <SaveFailureBanner />
      {returnReason ? (
        <Banner
          tone="warning"
          icon="arrow-undo"
          title="Returned by the local manager"
          message={returnReason}
        />
      ) : null}
      {hasUnfinishedDefect && (
        <Banner
          tone="info"
          icon="create"
          title="Continue the unfinished defect"
          onPress={() => navigation.navigate('DefectForm', { draftId })}
        />
      )}
    </>
  );
}
