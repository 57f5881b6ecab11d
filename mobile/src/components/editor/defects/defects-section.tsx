import { DEFECT_LOCATION_LABELS } from '@lotmark/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../../context/draft-scope';
import { useDeferredItems } from '../../../hooks/common/use-deferred-items';
import { useOpenDefectForm } from '../../../hooks/drafts/use-open-defect-form';
import { LOCATIONS_WITHOUT_PANEL } from '../../../lib/inspection/diagram-geometry';
import { ChoiceChip } from '../../common/forms/choice-chip';
import { Row } from '../../common/layout/row';
import { SectionTitle } from '../../common/layout/section-title';
import { Card, ListCard } from '../../common/ui/card';
import { IconBadge } from '../../common/ui/icon-badge';
import { ListRow } from '../../common/ui/list-row';
import { DamageDiagram } from '../../inspection/damage-diagram';
import { DefectRow } from '../../inspection/defect-row';

/** Memoized, because the editor renders again when the defect form opens. */
export const DefectsSection = memo(function DefectsSection(): ReactElement {
  const openDefectForm = useOpenDefectForm();
  const { defects, currency } = useDraft((draft) => ({
    defects: draft.inspection.defects,
    currency: draft.job.currency,
  }));
  const renderedDefects = useDeferredItems(defects);

  return (
    <>
      <Card>
        <SectionTitle title="Apparent defects" detail="Tap a panel" />
        <DamageDiagram defects={defects} onPanelPress={(location) => openDefectForm({ location })} />
        <Row isWrapping style={styles.otherLocations}>
          {LOCATIONS_WITHOUT_PANEL.map((location) => (
            <ChoiceChip
              key={location}
              role="button"
              label={DEFECT_LOCATION_LABELS[location]}
              isSelected={defects.some((defect) => defect.location === location)}
              onPress={() => openDefectForm({ location })}
            />
          ))}
        </Row>
      </Card>
      <ListCard>
        {defects.length === 0 && (
          <ListRow
            title="No defects recorded"
            subtitle="If the car has none, go on to the photos."
            leading={<IconBadge icon="sparkles" tone="success" />}
          />
        )}
        {renderedDefects.map((defect, index) => (
          <DefectRow
            key={defect.id}
            defect={defect}
            index={index}
            currency={currency}
            onPress={() => openDefectForm(defect)}
          />
        ))}
      </ListCard>
    </>
  );
});

const styles = StyleSheet.create({
  otherLocations: { justifyContent: 'center' },
});
