import { convertToKm, getOdometerError, odometerInputSchema, odometerUnitSchema } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { formatKm } from '../../../lib/format/format-job';
import { Field } from '../../common/forms/field';
import { TextBox } from '../../common/forms/text-box';
import { Flex, Row } from '../../common/layout/row';
import { SegmentedControl } from '../../common/ui/segmented-control';

const UNIT_OPTIONS = odometerUnitSchema.options.map((unit) => ({ value: unit, label: unit }));

interface OdometerFieldProps {
  wasSubmitRefused: boolean;
  autoFocus: boolean;
}

export function OdometerField({ wasSubmitRefused, autoFocus }: OdometerFieldProps): ReactElement {
  const editor = useDraftEditor();
  const { text, unit } = useDraft(({ inspection }) => ({
    text: inspection.odometerText,
    unit: inspection.odometerUnit,
  }));
  const [isFocused, setIsFocused] = useState(false);
  const error = wasSubmitRefused || (text !== '' && !isFocused) ? getOdometerError(text, unit) : null;
  const reading = odometerInputSchema.safeParse(text).data;

  return (
    <Field
      label="Odometer"
      error={error}
      hint={reading === undefined ? null : `Read as ${formatKm(convertToKm(reading, unit))}`}
    >
      <Row>
        <Flex>
          <TextBox
            label="Odometer"
            value={text}
            onChangeText={(odometerText) => editor.setFields({ odometerText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoFocus={autoFocus}
            inputMode="decimal"
            isInvalid={error !== null}
          />
        </Flex>
        <View style={styles.unitSwitch}>
          <SegmentedControl
            label="Odometer unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(odometerUnit) => editor.setFields({ odometerUnit })}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { width: 100 },
});
