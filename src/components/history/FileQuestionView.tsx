import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import List from 'lucide-react-native/icons/list';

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
  if (question.kind === 'list-question') {
    return (
      <ScrollContent>
        <StatusHero
          icon={List}
          tone="accent"
          title="Which list is this?"
          message="Letterboxd’s watched list and watchlist look the same inside."
        />
        <SettingsGroup>
          <SettingsRow
            icon={Eye}
            label="Films I’ve watched"
            description="They go in your journal"
            onPress={() => onAnswer({ list: 'watched' })}
          />
          <SettingsRow
            icon={Bookmark}
            label="Films I want to watch"
            description="They go on your watchlist"
            onPress={() => onAnswer({ list: 'watchlist' })}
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
