import Check from 'lucide-react-native/icons/check';
import Tv from 'lucide-react-native/icons/tv';
import { useState } from 'react';

import { usePlatforms } from '../../api/platforms';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { FilterChip } from '../common/FilterChip';
import { ExpandableField } from './ExpandableField';

interface PlatformFieldProps {
  /** A platform id, or `null` when it is unknown. Nothing is preselected, as a guess would skew Your year. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const NO_PLATFORM_LABEL = 'Not set';

/** Offers the viewer's platforms, including those of their bundle. */
export function PlatformField({ value, onChange }: PlatformFieldProps) {
  const { region, platformIds, bundleRoute } = useViewerAccess();
  const { items = [], bundle } = usePlatforms(region).data ?? {};
  const [isExpanded, setIsExpanded] = useState(false);
  const offeredIds = [
    value,
    ...platformIds,
    ...(bundleRoute && bundle ? bundle.platformIds : []),
  ];
  const platforms = items.filter(({ id }) => offeredIds.includes(id));
  const options = [...platforms, { id: null, name: NO_PLATFORM_LABEL }];

  if (platforms.length === 0) {
    return null;
  }
  return (
    <ExpandableField
      icon={Tv}
      label="Platform"
      value={options.find(({ id }) => id === value)?.name ?? 'Another platform'}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
      chips={options.map(({ id, name }) => (
        <FilterChip
          key={name}
          label={name}
          aria-label={id === value ? `${name}, selected` : name}
          isOnSheet
          isSelected={id === value}
          leadingIcon={id === value ? Check : undefined}
          onPress={() => {
            onChange(id);
            setIsExpanded(false);
          }}
        />
      ))}
    />
  );
}
