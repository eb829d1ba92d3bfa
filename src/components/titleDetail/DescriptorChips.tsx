import { useNavigation } from '@react-navigation/native';

import { FilterChip } from '../common/FilterChip';
import { HorizontalScroll } from '../common/HorizontalScroll';

const MAX_CHIP_COUNT = 8;

/** Each chip opens Browse on its descriptor. */
export function DescriptorChips({
  descriptors,
}: {
  descriptors: readonly string[];
}) {
  const navigation = useNavigation();

  return (
    descriptors.length > 0 && (
      <HorizontalScroll testID="descriptors">
        {descriptors.slice(0, MAX_CHIP_COUNT).map(descriptor => (
          <FilterChip
            key={descriptor}
            label={descriptor}
            accessibilityHint="Shows more titles like this"
            onPress={() =>
              navigation.navigate(
                'Tabs',
                { screen: 'Browse', params: { descriptor } },
                { pop: true },
              )
            }
          />
        ))}
      </HorizontalScroll>
    )
  );
}
