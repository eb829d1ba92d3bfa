import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { useDigestHistory, useNextDeliveryDate } from '../../api/digest';
import { useHasAlerts } from '../../hooks/useHasAlerts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useEntitlement } from '../../store/billing/useEntitlement';
import { digestSetting } from '../../store/digest/digestSettings';
import { useSetting } from '../../store/session/useSetting';
import { useToday } from '../../store/session/useToday';
import {
  findRelativeDayName,
  formatWeekdayDate,
} from '../../utils/calendarDate';
import { NotificationsOffNotice } from '../alerts/NotificationsOffNotice';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { ScheduleFields } from './ScheduleFields';

function describeNextDelivery(date: string | null, today: string): string {
  if (date === null) {
    return 'Your next digest will be scheduled once it has loaded.';
  }
  const day =
    findRelativeDayName(date, today) ?? `on ${formatWeekdayDate(date, today)}`;
  return `Your next digest arrives ${day}.`;
}

export function DigestSettingsGroup() {
  const navigation = useNavigation();
  const today = useToday();
  const { isPremium } = useEntitlement();
  const { frequency } = useSetting(digestSetting);
  const permission = useNotificationPermission();
  const hasAlerts = useHasAlerts();
  const hasHistory = Boolean(useDigestHistory().data?.length);
  const { data: nextDate } = useNextDeliveryDate();
  const isDigestOn = isPremium && frequency !== 'off';
  const isDelivering = isDigestOn && permission.isGranted;

  return (
    <SettingsGroup
      title="Evening digest"
      footer={
        isDelivering && nextDate !== undefined
          ? describeNextDelivery(nextDate, today)
          : undefined
      }
    >
      {!permission.isGranted && (isDigestOn || hasAlerts) && (
        <NotificationsOffNotice isEmbedded />
      )}
      {isPremium ? (
        <ScheduleFields />
      ) : (
        <SettingsRow
          icon={Newspaper}
          label="Get the evening digest"
          description="Part of Premium"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {isDelivering && !permission.canScheduleExactly && (
        <SettingsRow
          icon={AlarmClock}
          label="Deliver on the dot"
          description="It can be up to an hour late until you allow Alarms & reminders."
          onPress={permission.enableExactAlarms}
        />
      )}
      {!isPremium && hasHistory && (
        <SettingsRow
          icon={CalendarDays}
          label="Past digests"
          onPress={() => navigation.navigate('DigestHistory')}
        />
      )}
    </SettingsGroup>
  );
}
