import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../../constants/theme';
import type { YearSummary } from '../../domain/year/yearSummary';
import { useOpenPerson } from '../../hooks/useOpenPerson';
import { scaleLayoutHeight } from '../../utils/scaleLayoutHeight';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Backdrop } from '../title/Backdrop';

const TILE_HEIGHT = 96;
const IMAGE_OFFSET = 8;
/** At normal text size. */
const MIN_TILE_WIDTH = 84;

export function DirectorTiles({ directors }: Pick<YearSummary, 'directors'>) {
  const openPerson = useOpenPerson();
  const { fontScale } = useWindowDimensions();
  const height = scaleLayoutHeight(TILE_HEIGHT, fontScale);

  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Top directors
      </AppText>
      <View style={styles.tiles}>
        {directors.map(({ key: name, count, title }) => (
          <Card
            key={name}
            accessibilityLabel={`${name}, ${formatCount(count, 'title')}`}
            onPress={() => openPerson(name)}
            style={[
              styles.tile,
              { height, flexBasis: MIN_TILE_WIDTH * fontScale },
            ]}
          >
            <Backdrop
              title={title}
              height={height}
              scrim="bottom"
              bottomScrimHeight={height}
              imageOffset={IMAGE_OFFSET}
              style={styles.artwork}
            />
            <AppText
              variant="captionSmall"
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </AppText>
            <View style={styles.count}>
              <AppText variant="micro">{count}</AppText>
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.poster,
  },
  artwork: { position: 'absolute', top: 0, left: 0, right: 0 },
  name: { fontFamily: fonts.semiBold },
  count: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.dialogScrim,
  },
});
