import { estimateRepairs, type Defect } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useDeferredItems } from '../../hooks/common/use-deferred-items';
import { formatMissingEstimates, formatRepairTotal } from '../../lib/format/format-repairs';
import { SectionTitle } from '../common/layout/section-title';
import { AppText } from '../common/ui/app-text';
import { CardSection, ListCard } from '../common/ui/card';
import { IconBadge } from '../common/ui/icon-badge';
import { ListRow } from '../common/ui/list-row';
import { DamageDiagram } from '../inspection/damage-diagram';
import { DefectRow } from '../inspection/defect-row';

interface DefectsCardProps {
  defects: Defect[];
  currency: string;
  onPhotoPress: (photoKey: string) => void;
}

export function DefectsCard({ defects, currency, onPhotoPress }: DefectsCardProps): ReactElement {
  const renderedDefects = useDeferredItems(defects);

  if (defects.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="No apparent defects"
          subtitle="The agent recorded no damage on this car."
          leading={<IconBadge icon="sparkles" tone="success" size={48} />}
        />
      </ListCard>
    );
  }

  function openFirstPhoto({ photoKeys: [photoKey] }: Defect): void {
    if (photoKey) onPhotoPress(photoKey);
  }

  return (
    <ListCard>
      <CardSection>
        <SectionTitle title="Apparent defects" detail={String(defects.length)} />
        <DamageDiagram defects={defects} />
      </CardSection>
      {renderedDefects.map((defect, index) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          index={index}
          currency={currency}
          hasDescription
          onPress={() => openFirstPhoto(defect)}
        />
      ))}
      <ListRow
        title="Repair total"
        subtitle={formatMissingEstimates(estimateRepairs(defects))}
        trailing={
          <AppText variant="cardTitle" isTabular>
            {formatRepairTotal(estimateRepairs(defects), currency)}
          </AppText>
        }
      />
    </ListCard>
  );
}
