import SatelliteDish from 'lucide-react-native/icons/satellite-dish';

import type { Bundle, Platform } from '../../types/catalogue';
import { SettingsRow } from '../common/SettingsRow';

interface BundleRowProps {
  bundle: Bundle;
  /** When given, the row names the platforms in the bundle. */
  platforms?: readonly Platform[];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function BundleRow({
  bundle,
  platforms,
  isOn,
  onChange,
}: BundleRowProps) {
  const platformNames = platforms
    ?.filter(({ id }) => bundle.platformIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
  return (
    <SettingsRow
      icon={SatelliteDish}
      label={`Use my ${bundle.name} bundle`}
      description={platformNames && `If your plan includes ${platformNames}`}
      toggle={{ isOn, onChange }}
    />
  );
}
