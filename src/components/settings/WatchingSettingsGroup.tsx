import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tv from 'lucide-react-native/icons/tv';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatforms, useRegions } from '../../api/platforms';
import { spacing } from '../../constants/theme';
import { changeRegion } from '../../domain/profile/platformSelection';
import { useLibrary } from '../../hooks/useLibrary';
import { useProfile } from '../../hooks/useProfile';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { citySetting } from '../../store/profile/profileSettings';
import { useSetting } from '../../store/session/useSetting';
import type { Platform } from '../../types/catalogue';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { BundleRow } from '../profile/BundleRow';
import { RegionSheet } from '../profile/RegionSheet';
import { PlatformBadge } from '../title/PlatformBadge';

const MAX_BADGE_COUNT = 4;

function PlatformBadges({ platforms }: { platforms: Platform[] }) {
  const shownCount =
    platforms.length > MAX_BADGE_COUNT ? MAX_BADGE_COUNT - 1 : platforms.length;
  return (
    <View style={styles.badges}>
      {platforms.slice(0, shownCount).map(platform => (
        <PlatformBadge key={platform.id} platform={platform} size={24} />
      ))}
      {platforms.length > shownCount && (
        <AppText variant="label" color="textSecondary">
          +{platforms.length - shownCount}
        </AppText>
      )}
    </View>
  );
}

export function WatchingSettingsGroup() {
  const navigation = useNavigation();
  const { region, platformIds, bundleRoute } = useProfile();
  const updateProfile = useUpdateProfile();
  const city = useSetting(citySetting);
  const dismissedCount = useLibrary(library => library.dismissed.size);
  const regionName = useRegions().data?.find(
    ({ code }) => code === region,
  )?.name;
  const { items: platforms = [], bundle } = usePlatforms(region).data ?? {};
  const selectedPlatforms = platforms.filter(({ id }) =>
    platformIds.includes(id),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsGroup title="Watching">
        <SettingsRow
          icon={Tv}
          label="Platforms"
          accessibilityLabel={[
            'Platforms',
            ...selectedPlatforms.map(({ name }) => name),
          ].join(', ')}
          value={
            platformIds.length === 0 ? (
              'None'
            ) : (
              <PlatformBadges platforms={selectedPlatforms} />
            )
          }
          onPress={() => navigation.navigate('Platforms')}
        />
        <SettingsRow
          icon={Globe}
          label="Region"
          value={regionName ?? region}
          onPress={() => setIsSheetVisible(true)}
        />
        {bundle && (
          <BundleRow
            bundle={bundle}
            isOn={bundleRoute}
            onChange={isOn => updateProfile(() => ({ bundleRoute: isOn }))}
          />
        )}
        <SettingsRow
          icon={MapPin}
          label="City for weather"
          value={city?.name ?? 'Not set'}
          onPress={() => navigation.navigate('City')}
        />
        <SettingsRow
          icon={EyeOff}
          label="Not interested"
          value={dismissedCount > 0 ? formatNumber(dismissedCount) : undefined}
          onPress={() => navigation.navigate('NotInterested')}
        />
      </SettingsGroup>
      <RegionSheet
        visible={isSheetVisible}
        region={region}
        onSelect={code =>
          updateProfile(profile => changeRegion(profile, code, platforms))
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
