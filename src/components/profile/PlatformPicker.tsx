import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatforms, useRegions } from '../../api/platforms';
import { radii, spacing } from '../../constants/theme';
import {
  changeRegion,
  togglePlatform,
  type PlatformSelection,
} from '../../domain/profile/platformSelection';
import { useGridLayout } from '../../hooks/useGridLayout';
import type { Platform } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { FilterChip } from '../common/FilterChip';
import { LoadingView } from '../common/LoadingView';
import { Notice } from '../common/Notice';
import { RetryRow } from '../common/RetryRow';
import { SettingsGroup } from '../common/SettingsGroup';
import { Skeleton } from '../common/Skeleton';
import { PlatformTile } from '../title/PlatformTile';
import { BundleRow } from './BundleRow';
import { RegionSheet } from './RegionSheet';

interface PlatformPickerProps {
  selection: PlatformSelection;
  onChange: (
    update: (selection: PlatformSelection) => PlatformSelection,
  ) => void;
}

const SKELETON_TILE_COUNT = 9;

export function PlatformPicker({ selection, onChange }: PlatformPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { itemWidth } = useGridLayout();
  const regionsQuery = useRegions();
  const { data, isError, isFetching, refetch } = usePlatforms(selection.region);
  const platforms = data?.items ?? [];
  const regionName = regionsQuery.data?.find(
    ({ code }) => code === selection.region,
  )?.name;
  const isRegionUnsupported = data?.items.length === 0;
  const regionLabel =
    regionName ?? (isRegionUnsupported ? 'Choose a region' : selection.region);

  function retryQueries() {
    refetch();
    regionsQuery.refetch();
  }

  function renderGroup(heading: string, groupPlatforms: Platform[]) {
    return (
      groupPlatforms.length > 0 && (
        <View role="group" aria-label={heading} style={styles.group}>
          <AppText variant="overline" color="textSecondary" role="heading">
            {heading}
          </AppText>
          <View style={styles.grid}>
            {groupPlatforms.map(platform => (
              <PlatformTile
                key={platform.id}
                platform={platform}
                width={itemWidth}
                isSelected={selection.platformIds.includes(platform.id)}
                onPress={() =>
                  onChange(current =>
                    togglePlatform(current, platform.id, platforms),
                  )
                }
              />
            ))}
          </View>
        </View>
      )
    );
  }

  return (
    <View style={styles.picker}>
      <FilterChip
        label={regionLabel}
        accessibilityLabel={`Region: ${regionLabel}`}
        isSelected={isRegionUnsupported}
        leadingIcon={Globe}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetVisible(true)}
        style={styles.regionChip}
      />
      {!data && isError && (
        <RetryRow
          title="Couldn’t load the platforms"
          isRetrying={isFetching}
          onRetry={retryQueries}
        />
      )}
      {!data && !isError && (
        <LoadingView label="Loading platforms" style={styles.grid}>
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <Skeleton
              key={index}
              width={itemWidth}
              height={78}
              radius={radii.card}
              style={styles.skeleton}
            />
          ))}
        </LoadingView>
      )}
      {isRegionUnsupported && (
        <Notice
          icon={Globe}
          tone="info"
          title="We’re not in your country yet"
          message="Choose the region that your subscriptions belong to, and we’ll show its platforms."
        />
      )}
      {renderGroup(
        'Subscriptions',
        platforms.filter(({ isFree }) => !isFree),
      )}
      {data?.bundle && (
        <SettingsGroup>
          <BundleRow
            bundle={data.bundle}
            platforms={platforms}
            isOn={selection.bundleRoute}
            onChange={bundleRoute =>
              onChange(current => ({ ...current, bundleRoute }))
            }
          />
        </SettingsGroup>
      )}
      {renderGroup(
        'Free to watch',
        platforms.filter(({ isFree }) => isFree),
      )}
      <RegionSheet
        visible={isSheetVisible}
        region={selection.region}
        onSelect={region =>
          onChange(current => changeRegion(current, region, platforms))
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  group: { gap: spacing.md, marginTop: spacing.xs },
  regionChip: { alignSelf: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  skeleton: { marginBottom: spacing.xxl },
});
