import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';

import { useLibrary } from '../../hooks/useLibrary';
import { formatCount } from '../../utils/text';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';

const LIST_ROWS = [
  { list: 'watchlist', icon: Bookmark, label: 'Watchlist' },
  { list: 'watched', icon: Star, label: 'Watched and ratings' },
  { list: 'dismissed', icon: EyeOff, label: 'Not interested' },
] as const;

export function SyncedDataGroup() {
  const library = useLibrary(lists => lists);
  return (
    <SettingsGroup
      title="What syncs"
      footer="Your city and your chats are never synced."
    >
      {LIST_ROWS.map(({ list, icon, label }) => (
        <SettingsRow
          key={list}
          icon={icon}
          label={label}
          value={formatCount(library[list].size, 'title')}
        />
      ))}
      <SettingsRow icon={User} label="Name, region and platforms" />
    </SettingsGroup>
  );
}
