import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useDigest } from '../api/digest';
import { ErrorView } from '../components/common/ErrorView';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { DigestContent } from '../components/digest/DigestContent';
import { DigestLocked } from '../components/digest/DigestLocked';
import { DigestSkeleton } from '../components/digest/DigestSkeleton';
import type { RootScreenProps } from '../routes/types';
import { useEntitlement } from '../store/billing/useEntitlement';
import { useToday } from '../store/session/useToday';
import { isCalendarDate } from '../utils/calendarDate';

export function DigestScreen({ navigation, route }: RootScreenProps<'Digest'>) {
  const today = useToday();
  const requestedDate = route.params?.date ?? today;
  // A deep link can hold any text.
  const date = isCalendarDate(requestedDate) ? requestedDate : today;
  const { isPremium } = useEntitlement();
  const query = useDigest(date);

  /** Returns to the history if it is below this screen, so that the stack does not grow. */
  function openHistory() {
    const { routes } = navigation.getState();
    if (routes.at(-2)?.name === 'DigestHistory') {
      navigation.goBack();
    } else {
      navigation.navigate('DigestHistory');
    }
  }

  function renderBody() {
    if (query.data) {
      return <DigestContent key={date} digest={query.data} />;
    }
    if (query.isPending) {
      return <DigestSkeleton />;
    }
    if (query.isError) {
      return (
        <ErrorView
          message="This digest hasn’t reached your phone yet. Past digests still work."
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    }
    return isPremium ? (
      <StateView
        illustration={CalendarDays}
        title="No digest that day"
        message="There’s a fresh one waiting for you today."
        action={{
          label: 'Open today’s digest',
          onPress: () => navigation.setParams({ date: today }),
        }}
      />
    ) : (
      <DigestLocked />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Evening digest"
        onBack={navigation.goBack}
        action={
          (isPremium || query.data) && (
            <IconButton
              icon={CalendarDays}
              accessibilityLabel="Past digests"
              onPress={openHistory}
            />
          )
        }
      />
      {renderBody()}
    </Screen>
  );
}
