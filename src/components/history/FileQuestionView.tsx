import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';

import { LETTERBOXD_LIKES } from '../../domain/history/formats/letterboxd';
import type {
  FileAnswers,
  FileQuestion,
} from '../../domain/history/historyFile';
import { formatLongDate } from '../../utils/calendarDate';
import { ScrollContent } from '../common/ScrollContent';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { StatusHero } from '../common/StatusHero';

interface FileQuestionViewProps {
  question: FileQuestion;
  onAnswer: (answer: FileAnswers) => void;
}

export function FileQuestionView({
  question,
  onAnswer,
}: FileQuestionViewProps) {
  if (question.kind === 'profile-question') {
    return (
      <ScrollContent>
        <StatusHero
          icon={Users}
          tone="accent"
          title="Which profile is yours?"
          message="This file holds everyone on the account. We’ll import only you."
        />
        <SettingsGroup>
          {question.profiles.map(profile => (
            <SettingsRow
              key={profile}
              label={profile}
              onPress={() => onAnswer({ profile })}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    );
  }
  if (question.kind === 'list-question') {
    return (
      <ScrollContent>
        <StatusHero
          icon={List}
          tone="accent"
          title="Which list is this?"
          message="Letterboxd’s watched list, watchlist and likes look the same inside."
        />
        <SettingsGroup>
          <SettingsRow
            icon={Eye}
            label="Films I’ve watched"
            description="They go in your journal"
            onPress={() => onAnswer({ target: 'watched' })}
          />
          <SettingsRow
            icon={Bookmark}
            label="Films I want to watch"
            description="They go on your watchlist"
            onPress={() => onAnswer({ target: 'watchlist' })}
          />
          <SettingsRow
            icon={Heart}
            label="Films I’ve liked"
            description="They become a list"
            onPress={() => onAnswer({ target: LETTERBOXD_LIKES })}
          />
        </SettingsGroup>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <StatusHero
        icon={Calendar}
        tone="accent"
        title={`When was ${question.text}?`}
        message="The dates in this file can be read two ways. We’ll read them all your way."
      />
      <SettingsGroup>
        {question.readings.map(({ order, date }) => (
          <SettingsRow
            key={order}
            label={formatLongDate(date)}
            description={order === 'day-first' ? 'Day first' : 'Month first'}
            onPress={() => onAnswer({ dateOrder: order })}
          />
        ))}
      </SettingsGroup>
    </ScrollContent>
  );
}
