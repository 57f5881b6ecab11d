import { FUEL_LABELS, FUELS, shortTextSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { ColourSwatches } from './colour-swatches';
import { OdometerField } from './odometer-field';
import { VinCard } from './vin-card';
import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import type { DraftSubmission } from '../../../hooks/drafts/use-draft-submission';
import { ChoiceChip } from '../../common/forms/choice-chip';
import { Field, GroupField } from '../../common/forms/field';
import { TextBox, type TextBoxProps } from '../../common/forms/text-box';
import { Flex, Row } from '../../common/layout/row';
import { Card } from '../../common/ui/card';

export function VehicleSection({ submission }: { submission: DraftSubmission }): ReactElement {
  const editor = useDraftEditor();
  const { plate, colour, fuel } = useDraft(({ inspection }) => ({
    plate: inspection.plate,
    colour: inspection.colour,
    fuel: inspection.fuel,
  }));
  const wasSubmitRefused = submission.refusalCount > 0;
  const focusedCode = submission.focusedError?.code;

  return (
    <>
      <VinCard wasSubmitRefused={wasSubmitRefused} autoFocus={focusedCode === 'invalidVin'} />
      <Card>
        <OdometerField wasSubmitRefused={wasSubmitRefused} autoFocus={focusedCode === 'invalidOdometer'} />
        <Row align="flex-start">
          <OptionalTextField
            label="Plate"
            value={plate}
            onChangeText={(text) => editor.setFields({ plate: text })}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={focusedCode === 'plateTooLong'}
          />
          <OptionalTextField
            label="Colour"
            value={colour}
            onChangeText={(text) => editor.setFields({ colour: text })}
            autoFocus={focusedCode === 'colourTooLong'}
          />
        </Row>
        <ColourSwatches value={colour} onChange={(name) => editor.setFields({ colour: name })} />
        <GroupField label="Fuel" isOptional>
          {FUELS.map((option) => (
            <ChoiceChip
              key={option}
              label={FUEL_LABELS[option]}
              isSelected={option === fuel}
              onPress={() => editor.setFields({ fuel: option === fuel ? null : option })}
            />
          ))}
        </GroupField>
      </Card>
    </>
  );
}

function OptionalTextField(props: TextBoxProps): ReactElement {
  const error = shortTextSchema.safeParse(props.value).error?.issues[0]?.message;

  return (
    <Flex>
      <Field label={props.label} isOptional error={error}>
        <TextBox {...props} isInvalid={error !== undefined} />
      </Field>
    </Flex>
  );
}
