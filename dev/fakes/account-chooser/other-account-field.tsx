import { emailSchema } from '@lotmark/domain';
import { Field } from '@lotmark/mobile/src/components/common/forms/field';
import { TextBox } from '@lotmark/mobile/src/components/common/forms/text-box';
import { Flex, Row } from '@lotmark/mobile/src/components/common/layout/row';
import { Button } from '@lotmark/mobile/src/components/common/ui/button';
import { createThemedStyles, SPACING } from '@lotmark/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { GoogleAccount } from '../../test-logins';

const LABEL = 'Another address';

/** Signs in with any address, such as that of a user whom an organizer has just added. */
export function OtherAccountField({
  onChoose,
}: {
  onChoose: (account: GoogleAccount) => void;
}): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSubmit(): void {
    const { data: email, error } = emailSchema.safeParse(text);
    setErrorMessage(error?.issues[0]?.message);
    if (email) onChoose({ email, name: email });
  }

  return (
    <View style={styles.section}>
      <Field label={LABEL} error={errorMessage}>
        <Row>
          <Flex>
            <TextBox
              label={LABEL}
              placeholder="name@example.com"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              value={text}
              isInvalid={errorMessage !== undefined}
              onChangeText={setText}
              onSubmitEditing={handleSubmit}
            />
          </Flex>
          <Button label="Sign in" variant="secondary" onPress={handleSubmit} />
        </Row>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    marginTop: SPACING.small,
    padding: SPACING.large,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
