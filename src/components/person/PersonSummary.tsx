import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Filmography } from '../../domain/person/filmography';
import type { PersonDetails } from '../../types/catalogue';
import { formatRating } from '../../utils/formatTitle';
import { getNameVariant } from '../../utils/getNameVariant';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SegmentedBar } from '../common/SegmentedBar';
import { Backdrop } from '../title/Backdrop';
import { PersonAvatar } from './PersonAvatar';
import { formatRoles } from './personText';

interface PersonSummaryProps {
  person: PersonDetails;
  filmography: Filmography;
}

export const PERSON_BACKDROP_HEIGHT = 280;
/** The vertical overlap of the name and the backdrop. */
export const PERSON_NAME_OVERLAP = 88;
export const PERSON_AVATAR_SIZE = 64;

export function PersonSummary({ person, filmography }: PersonSummaryProps) {
  const { name, titles } = person;
  const { seenCount, averageStars } = filmography;
  const backdropTitle = titles.find(title => title.backdropUrl) ?? titles[0]!;

  return (
    <View>
      <Backdrop
        title={backdropTitle}
        height={PERSON_BACKDROP_HEIGHT}
        bottomScrimHeight={2 * PERSON_NAME_OVERLAP}
      />
      <View style={styles.body}>
        <View style={styles.nameLine}>
          <PersonAvatar name={name} size={PERSON_AVATAR_SIZE} />
          <View style={styles.name}>
            <AppText variant="overline" color="accentText">
              {formatRoles(person)}
            </AppText>
            <AppText variant={getNameVariant(name)} role="heading">
              {name}
            </AppText>
          </View>
        </View>
        <View style={styles.totals}>
          <AppText variant="subheading">
            {seenCount} of {titles.length} seen
          </AppText>
          {averageStars !== null && (
            <View style={styles.average}>
              <AppText variant="caption" color="textSecondary">
                Your average
              </AppText>
              <Icon icon={Star} size={13} color="rating" isFilled />
              <AppText variant="label">{formatRating(averageStars)}</AppText>
            </View>
          )}
        </View>
        <SegmentedBar
          fractions={titles.map((_title, index) => Number(index < seenCount))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    marginTop: -PERSON_NAME_OVERLAP,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  name: { flex: 1, gap: 2 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  average: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
