import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_TEXT_LENGTH } from '../../api/search';
import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<
  TextFieldProps,
  'label' | 'leading' | 'trailing'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  icon?: LucideIcon;
}

export function SearchField({ icon = Search, ...props }: SearchFieldProps) {
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      minHeight={48}
      leading={<Icon icon={icon} color="textTertiary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={CircleX}
            variant="plain"
            iconColor="textSecondary"
            accessibilityLabel="Clear search"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -spacing.gridGap },
});
