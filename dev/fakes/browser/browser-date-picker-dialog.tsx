import { Row } from '@lotmark/mobile/src/components/common/layout/row';
import { Sheet } from '@lotmark/mobile/src/components/common/layout/sheet';
import { Button } from '@lotmark/mobile/src/components/common/ui/button';
import type { DatePickerDialogProps } from '@lotmark/mobile/src/services/date-picker/date-picker';
import { RADIUS, SPACING, TEXT_VARIANTS, useColors } from '@lotmark/mobile/src/theme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactElement } from 'react';

export function BrowserDatePickerDialog({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerDialogProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);
  const valueFormat = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";

  function handleDone(): void {
    if (inputRef.current?.reportValidity()) onConfirm(parseISO(inputRef.current.value));
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        aria-label="Picked date"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        required
        defaultValue={format(initialValue, valueFormat)}
        max={maximumDate && format(maximumDate, valueFormat)}
        style={{
          padding: SPACING.gutter,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADIUS.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: 'light dark',
          fontFamily: TEXT_VARIANTS.input.fontFamily,
          fontSize: TEXT_VARIANTS.input.fontSize,
        }}
      />
      <Row>
        <Button label="Cancel" variant="secondary" isFlexible onPress={onDismiss} />
        <Button label="Done" isFlexible onPress={handleDone} />
      </Row>
    </Sheet>
  );
}
