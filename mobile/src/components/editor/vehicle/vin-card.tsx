import {
  hasValidCheckDigit,
  normalizeIdentifier,
  suggestVinCorrection,
  VIN_LENGTH,
  vinSchema,
} from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { useCameraPermission } from '../../../hooks/camera/use-camera-permission';
import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import { joinDetails } from '../../../lib/format/format-text';
import { FONT_FAMILIES } from '../../../theme';
import { Banner } from '../../common/feedback/banner';
import { FieldMessage } from '../../common/forms/field';
import { TextBox } from '../../common/forms/text-box';
import { SectionTitle } from '../../common/layout/section-title';
import { Button } from '../../common/ui/button';
import { Card } from '../../common/ui/card';
import { Icon } from '../../common/ui/icon';
import { TextButton } from '../../common/ui/text-button';
import { CameraDeniedBanner } from '../camera-denied-banner';

interface VinCardProps {
  wasSubmitRefused: boolean;
  autoFocus: boolean;
}

export function VinCard({ wasSubmitRefused, autoFocus }: VinCardProps): ReactElement {
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const isCameraDenied = useCameraPermission().status === 'denied';
  const draftId = useDraft((draft) => draft.id);
  const typedVin = useDraft((draft) => draft.inspection.vin);

  const { data: vin, error } = vinSchema.safeParse(typedVin);
  const characterCount = (vin ?? normalizeIdentifier(typedVin)).length;
  const correction = vin ? null : suggestVinCorrection(typedVin);
  const isCheckDigitValid = vin !== undefined && hasValidCheckDigit(vin);
  // A VIN that is still being typed is not an error yet.
  const isErrorVisible = wasSubmitRefused || correction !== null || characterCount >= VIN_LENGTH;
  const errorMessage = isErrorVisible ? error?.issues[0]?.message : undefined;

  return (
    <Card>
      <SectionTitle title="VIN" />
      <TextBox
        label="VIN"
        placeholder="Scan or type"
        value={typedVin}
        onChangeText={(text) => editor.setFields({ vin: text })}
        onBlur={() => vin && editor.setFields({ vin })}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        // All 17 characters must stay in view.
        maxFontSizeMultiplier={1.4}
        isInvalid={errorMessage !== undefined}
        trailing={isCheckDigitValid && <Icon name="checkmark-circle" size={22} color="success" />}
        style={typedVin !== '' && styles.vin}
      />
      <FieldMessage
        error={errorMessage}
        hint={joinDetails(
          `${characterCount} of ${VIN_LENGTH} characters`,
          isCheckDigitValid && 'Check digit matches',
        )}
      />
      {correction ? (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={`Use ${correction}`}
          message="Replaces I with 1, and O or Q with 0."
          onPress={() => editor.setFields({ vin: correction })}
        />
      ) : null}
      {vin !== undefined && !isCheckDigitValid && <CheckDigitWarning vin={vin} />}
      {isCameraDenied ? (
        <CameraDeniedBanner message="Type the VIN, or allow the camera to scan it." />
      ) : (
        <Button
          label="Scan barcode"
          icon="barcode-outline"
          variant="secondary"
          onPress={() => navigation.navigate('VinScanner', { draftId })}
        />
      )}
    </Card>
  );
}

function CheckDigitWarning({ vin }: { vin: string }): ReactElement {
  const editor = useDraftEditor();
  const isOverridden = useDraft((draft) => draft.inspection.overriddenVin === vin);

  if (isOverridden) {
    return (
      <Banner
        tone="neutral"
        icon="shield-checkmark"
        title="You confirmed this VIN"
        message="The override goes on the timeline."
        trailing={<TextButton label="Undo" onPress={() => editor.setFields({ overriddenVin: null })} />}
      />
    );
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="information-circle"
        title="The check digit doesn't match"
        message="That is normal outside North America and China. Compare the VIN with the car once more."
      />
      <Button
        label="The VIN is correct"
        icon="checkmark"
        variant="outline"
        onPress={() => editor.setFields({ overriddenVin: vin })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  vin: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'], letterSpacing: 1 },
});
