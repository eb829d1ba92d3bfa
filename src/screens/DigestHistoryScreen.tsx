import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';

import { useDigestHistory } from '../api/digest';
import { ErrorView } from '../components/common/ErrorView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { DigestLink } from '../components/digest/DigestLink';
import { TitleRowsSkeleton } from '../components/title/TitleRowsSkeleton';
import { spacing } from '../constants/theme';
import type { RootScreenProps } from '../routes/types';
import { useToday } from '../store/session/useToday';
import type { StoredDigest } from '../types/digest';
import { findRelativeDayName, formatWeekdayDate } from '../utils/calendarDate';
import { capitalizeText } from '../utils/text';

export function DigestHistoryScreen({
  navigation,
}: RootScreenProps<'DigestHistory'>) {
  const today = useToday();
  const query = useDigestHistory();

  function renderDigest({ item }: ListRenderItemInfo<StoredDigest>) {
    const { date, anniversary, story } = item;
    return (
      <DigestLink
        label={capitalizeText(
          findRelativeDayName(date, today) ?? formatWeekdayDate(date, today),
        )}
        tone={date === today ? 'accent' : 'plain'}
        anniversary={anniversary}
        description={story ? `Story: ${story.headline}` : undefined}
        onPress={() => navigation.navigate('Digest', { date })}
        style={styles.link}
      />
    );
  }

  function renderBody() {
    if (query.isPending) {
      return <TitleRowsSkeleton rowCount={5} />;
    }
    if (!query.data) {
      return (
        <ErrorView
          message="Your past digests couldn’t be read just now."
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    }
    if (query.data.length === 0) {
      return (
        <StateView
          illustration={CalendarDays}
          title="No digests yet"
          message="Every digest you get is kept here, so you can read it again, even offline."
        />
      );
    }
    return (
      <FlashList
        data={query.data}
        renderItem={renderDigest}
        keyExtractor={({ date }) => date}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Past digests" onBack={navigation.goBack} />
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  link: { marginHorizontal: spacing.gutter, marginBottom: spacing.gridGap },
});
