import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextBox } from './text-box';
import { SPACING } from '../../../theme';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ placeholder, value, onChangeText }: SearchBoxProps): ReactElement {
  return (
    <TextBox
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="primaryText" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="placeholderText"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.gap, marginVertical: -1 },
});
