import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useOpenPerson } from '../../hooks/useOpenPerson';
import type { Person } from '../../types/catalogue';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PersonAvatar } from './PersonAvatar';
import { formatRoles } from './personText';

/** As wide as the poster of a `TitleRow`, so that their names align. */
const AVATAR_SIZE = 54;

export function PersonRow({ person }: { person: Person }) {
  const openPerson = useOpenPerson();

  return (
    <ScalePressable
      testID="person-row"
      onPress={() => openPerson(person.name)}
      style={styles.row}
    >
      <PersonAvatar name={person.name} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText variant="subheading">{person.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinMeta([
            formatRoles(person),
            formatCount(person.titleCount, 'title'),
          ])}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={2}>
          Known for {person.knownFor}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="textTertiary" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
