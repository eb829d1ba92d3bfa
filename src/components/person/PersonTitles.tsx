import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { buildFilmography } from '../../domain/person/filmography';
import { buildPersonShareText } from '../../domain/sharing/shareText';
import { useLibrary } from '../../hooks/useLibrary';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { PersonDetails, Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { OverlayHeader } from '../common/OverlayHeader';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionHeading } from '../common/SectionHeading';
import { ShareTextButton } from '../sharing/ShareTextButton';
import { PosterGrid } from '../title/PosterGrid';
import { PosterRail } from '../title/PosterRail';
import { PersonPoster } from './PersonPoster';
import {
  PERSON_BACKDROP_HEIGHT,
  PERSON_NAME_OVERLAP,
  PersonSummary,
} from './PersonSummary';
import { formatTitleCount } from './personText';

interface PersonTitlesProps {
  person: PersonDetails;
  onBack: () => void;
}

const RAIL_POSTER_WIDTH = 124;

function renderPoster(title: Title, width = RAIL_POSTER_WIDTH) {
  return <PersonPoster title={title} width={width} />;
}

export function PersonTitles({ person, onBack }: PersonTitlesProps) {
  const insets = useSafeAreaInsets();
  const library = useLibrary(state => state);
  const access = useViewerAccess();
  const filmography = useMemo(
    () => buildFilmography(person.titles, library, access),
    [person, library, access],
  );
  const { playableTitles, otherTitles } = filmography;
  // With only one group, a rail would leave the screen half empty.
  const hasRail = playableTitles.length > 0 && otherTitles.length > 0;
  const gridTitles = otherTitles.length > 0 ? otherTitles : playableTitles;
  const soleHeading =
    otherTitles.length > 0 ? 'Not on your platforms' : 'On your platforms';
  const scrollOffset = useSharedValue(0);

  return (
    <Screen edges={[]} testID="person">
      <OverlayHeader
        scrollOffset={scrollOffset}
        opaqueOffset={PERSON_BACKDROP_HEIGHT - PERSON_NAME_OVERLAP - insets.top}
        title={person.name}
      >
        <ScreenHeader
          onBack={onBack}
          buttonVariant="overlay"
          action={
            <ShareTextButton
              accessibilityLabel="Share"
              variant="overlay"
              buildText={context => buildPersonShareText(person, context)}
            />
          }
        />
      </OverlayHeader>
      <PosterGrid
        testID="person-titles"
        titles={gridTitles}
        renderPoster={renderPoster}
        onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        header={
          <>
            <View style={styles.fullWidth}>
              <PersonSummary person={person} filmography={filmography} />
              {hasRail && (
                <PosterRail
                  heading="On your platforms"
                  countLabel={formatTitleCount(playableTitles)}
                  titles={playableTitles}
                  renderCard={renderPoster}
                />
              )}
            </View>
            <SectionHeading heading={hasRail ? 'Everything else' : soleHeading}>
              <AppText variant="caption" color="textSecondary">
                {formatTitleCount(gridTitles)}
              </AppText>
            </SectionHeading>
          </>
        }
        footer={<View style={{ height: insets.bottom }} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
});
