import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import List from 'lucide-react-native/icons/list';
import Star from 'lucide-react-native/icons/star';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';

import { countEntries } from '../../domain/library/library';
import { useLibrary } from '../../hooks/useLibrary';
import { formatCount } from '../../utils/text';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';

const LIST_ROWS = [
  { collection: 'watchlist', icon: Bookmark, label: 'Watchlist' },
  { collection: 'progress', icon: Tv, label: 'Series in progress' },
  { collection: 'watched', icon: Star, label: 'Watched and ratings' },
] as const;

export function SyncedDataGroup() {
  const library = useLibrary(lists => lists);
  return (
    <SettingsGroup
      title="What syncs"
      footer="Your city and your chats are never synced."
    >
      {LIST_ROWS.map(({ collection, icon, label }) => (
        <SettingsRow
          key={collection}
          icon={icon}
          label={label}
          value={formatCount(countEntries(library, collection), 'title')}
        />
      ))}
      <SettingsRow
        icon={List}
        label="Lists"
        value={formatCount(library.lists.length, 'list')}
      />
      <SettingsRow
        icon={EyeOff}
        label="Not interested"
        value={formatCount(library.dismissed.size, 'title')}
      />
      <SettingsRow icon={User} label="Name, region and platforms" />
    </SettingsGroup>
  );
}
