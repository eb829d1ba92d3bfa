import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { SettingsRow } from './SettingsRow';

interface OptionRowProps {
  label: string;
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a `SettingsGroup`. The selected one has a tick. */
export function OptionRow({
  label,
  value,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <SettingsRow
      label={label}
      value={value}
      accessibilityLabel={[label, value, isSelected && 'selected']
        .filter(Boolean)
        .join(', ')}
      hasChevron={false}
      trailing={isSelected && <Icon icon={Check} color="accentText" />}
      onPress={onPress}
    />
  );
}
