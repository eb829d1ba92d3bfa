import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { useToday } from '../../store/session/useToday';
import type { Suggestion } from '../../types/catalogue';
import { getWeekday } from '../../utils/calendarDate';
import { describeTitle, formatAgeRating } from '../../utils/formatTitle';
import { capitalizeText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LogoMark } from '../common/LogoMark';
import { ScalePressable } from '../common/ScalePressable';
import { Screen } from '../common/Screen';
import { Backdrop } from '../title/Backdrop';
import { TitleMeta } from '../title/TitleMeta';
import { TonightActions } from './TonightActions';

interface TonightPickProps {
  pick: Suggestion;
  /** Its backdrop loads behind the current one, so that "Another" shows it at once. */
  nextPick?: Suggestion;
  onSkip: () => void;
  /** The header and any banner. */
  children: ReactNode;
}

const MAX_DISPLAY_NAME_LENGTH = 26;
/** The text starts at this fraction of the backdrop's height, where the scrim is 75% black. */
const TEXT_POSITION = 0.76;

export function TonightPick({
  pick: { title, reason },
  nextPick,
  onSkip,
  children,
}: TonightPickProps) {
  useAnnouncement(describeTitle(title));
  const openTitle = useOpenTitle();
  const weekday = capitalizeText(getWeekday(useToday()));
  const isShortWindow = useIsShortWindow();
  const windowHeight = useWindowDimensions().height;
  const [bodyTop, setBodyTop] = useState(0);
  const [textOffset, setTextOffset] = useState(windowHeight / 2);
  const backdropHeight = (bodyTop + textOffset) / TEXT_POSITION;
  const isLongName = title.name.length > MAX_DISPLAY_NAME_LENGTH;
  const regularVariant = isLongName ? 'title' : 'display';
  const shortWindowVariant = isLongName ? 'heading' : 'title';

  return (
    <Screen>
      {[...(nextPick ? [nextPick.title] : []), title].map(backdropTitle => (
        <Backdrop
          key={backdropTitle.id}
          title={backdropTitle}
          height={backdropHeight}
          style={styles.backdrop}
        />
      ))}
      {children}
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={event => setBodyTop(event.nativeEvent.layout.y)}
        contentContainerStyle={styles.body}
      >
        <View
          onLayout={event => setTextOffset(event.nativeEvent.layout.height)}
          style={styles.artworkSpace}
        />
        <ScalePressable
          testID="tonight-pick"
          aria-label={[describeTitle(title), formatAgeRating(title)]
            .filter(Boolean)
            .join(', ')}
          accessibilityHint="Opens its details"
          onPress={() => openTitle(title)}
          style={styles.heading}
        >
          <AppText variant="overline" color="accentText" align="center">
            Your pick for {weekday} night
          </AppText>
          <AppText
            testID="tonight-name"
            variant={isShortWindow ? shortWindowVariant : regularVariant}
            align="center"
            numberOfLines={4}
            style={styles.name}
          >
            {title.name}
          </AppText>
          <TitleMeta
            title={title}
            fields={['ageRating', 'year', 'genre', 'length']}
            isCentered
          />
        </ScalePressable>
        <Card style={styles.reasonCard}>
          <LogoMark size={24} />
          <AppText
            variant={isShortWindow ? 'caption' : 'body'}
            color="textBody"
            style={styles.reason}
          >
            {reason}
          </AppText>
        </Card>
      </ScrollView>
      <TonightActions title={title} onSkip={onSkip} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  body: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  artworkSpace: { flexGrow: 1, minHeight: spacing.xxxl },
  heading: { alignItems: 'center', gap: spacing.sm },
  // `numberOfLines` clips to the text's box, which leaves descenders no room.
  name: { paddingBottom: 2 },
  reasonCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingHorizontal: 14,
  },
  reason: { flex: 1 },
});
