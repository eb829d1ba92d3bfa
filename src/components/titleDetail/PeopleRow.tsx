import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useOpenPerson } from '../../hooks/useOpenPerson';
import type { Title } from '../../types/catalogue';
import { capitalizeText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { ScalePressable } from '../common/ScalePressable';
import { SectionHeading } from '../common/SectionHeading';
import { PersonAvatar } from '../person/PersonAvatar';

const AVATAR_SIZE = 56;
const MIN_ITEM_WIDTH = 64;

/** Puts the last word of `name` on a second line. */
function splitName(name: string): string {
  return name.replace(/ (?=\S+$)/, '\n');
}

/** The directors and the cast, each of whom opens Person. Renders nothing if there are none. */
export function PeopleRow({ title }: { title: Title }) {
  const openPerson = useOpenPerson();
  const { fontScale } = useWindowDimensions();
  // With larger text a name is wider than its avatar, and would run into the next.
  const marginRight = Math.max(0, fontScale - 1) * spacing.md;
  const { directors, cast } = title;
  const names = [...new Set([...directors, ...cast])];
  const role = title.kind === 'series' ? 'Creator' : 'Director';
  const groups = [
    directors.length > 0 && (directors.length > 1 ? `${role}s` : role),
    names.length > directors.length && 'cast',
  ];

  if (names.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading
        heading={capitalizeText(groups.filter(Boolean).join(' and '))}
      />
      <HorizontalScroll>
        {names.map(name => (
          <ScalePressable
            key={name}
            aria-label={
              directors.includes(name) ? `${name}, ${role.toLowerCase()}` : name
            }
            onPress={() => openPerson(name)}
            style={[styles.person, { marginRight }]}
          >
            <PersonAvatar name={name} size={AVATAR_SIZE} />
            {directors.includes(name) && (
              <View style={styles.badge}>
                <AppText
                  variant="micro"
                  color="accentText"
                  allowFontScaling={false}
                >
                  {role}
                </AppText>
              </View>
            )}
            <AppText variant="captionSmall" color="textBody" align="center">
              {splitName(name)}
            </AppText>
          </ScalePressable>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: spacing.sm, minWidth: MIN_ITEM_WIDTH },
  badge: {
    position: 'absolute',
    top: AVATAR_SIZE - spacing.md,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentSelected,
  },
});
