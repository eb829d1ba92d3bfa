import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, sizes, spacing } from '../../constants/theme';
import type { PlatformShare } from '../../domain/platformValue/platformValue';
import {
  buildPriceUpdate,
  formatPrice,
  getMonthlyPrices,
  parsePrice,
} from '../../domain/platformValue/prices';
import { useProfile } from '../../hooks/useProfile';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { TextEntrySheet } from '../common/TextEntrySheet';

/** Shows and edits what the viewer pays for the platform of `share`. */
export function PriceButton({
  share: { platform, held },
}: {
  share: PlatformShare;
}) {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  const price = getMonthlyPrices(profile)[platform.id];
  const label =
    price === undefined
      ? 'Add its price'
      : joinMeta([
          `${formatPrice(price, profile.region)} a month`,
          held.titles.length > 1
            ? `${formatPrice(price / held.titles.length, profile.region)} a title`
            : null,
        ]);

  return (
    <>
      <ScalePressable
        accessibilityLabel={`${platform.name}: ${label}`}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Icon
          icon={price === undefined ? Plus : Pencil}
          size={14}
          color="accentText"
        />
        <AppText variant="caption" color="accentText" style={styles.label}>
          {label}
        </AppText>
      </ScalePressable>
      <TextEntrySheet
        visible={isEditing}
        title={`What does ${platform.name} cost?`}
        initialText={price?.toFixed(2) ?? ''}
        field={{
          label: 'Price a month',
          placeholder: formatPrice(0, profile.region),
          hint: 'Leave it empty for no price.',
          inputMode: 'decimal',
        }}
        saveLabel="Save price"
        findError={text =>
          text.trim() === '' || parsePrice(text) !== null
            ? null
            : 'Enter a price such as 10.99.'
        }
        onSave={text =>
          updateProfile(current =>
            buildPriceUpdate(current, platform.id, parsePrice(text)),
          )
        }
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, fontFamily: fonts.semiBold },
});
