import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { useRestoreBackup } from '../../api/history';
import type { Backup } from '../../domain/history/backup';
import { countTitles } from '../../domain/history/lastImport';
import { buildLibrary, countEntries } from '../../domain/library/library';
import { listRestoredRecords } from '../../store/history/restoreBackup';
import { useSession } from '../../store/session/useSession';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { formatCount, formatNumber } from '../../utils/text';
import { PinnedFooter } from '../common/PinnedFooter';
import { ScrollContent } from '../common/ScrollContent';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { StatusHero } from '../common/StatusHero';

function listContents({ records, conversations, digests }: Backup) {
  const library = buildLibrary(records);
  return [
    { icon: Eye, label: 'Watched', count: countEntries(library, 'watched') },
    {
      icon: Tv,
      label: 'Series in progress',
      count: countEntries(library, 'progress'),
    },
    {
      icon: Bookmark,
      label: 'Watchlist',
      count: countEntries(library, 'watchlist'),
    },
    { icon: List, label: 'Lists', count: library.lists.length },
    { icon: EyeOff, label: 'Not interested', count: library.dismissed.size },
    { icon: MessageCircle, label: 'Chats', count: conversations.length },
    { icon: Moon, label: 'Past digests', count: digests.length },
  ];
}

interface BackupPreviewProps {
  backup: Backup;
  onImported: (titleCount: number) => void;
}

export function BackupPreview({ backup, onImported }: BackupPreviewProps) {
  const session = useSession();
  const today = useToday();
  const [includesPreferences, setIncludesPreferences] = useState(true);
  const [newTitleCount] = useState(() =>
    countTitles(listRestoredRecords(session, backup)),
  );
  const [contents] = useState(() => listContents(backup));
  const { mutate: confirmRestore, isPending } = useRestoreBackup(backup);

  return (
    <>
      <ScrollContent>
        <StatusHero
          icon={ArchiveRestore}
          tone="accent"
          title={`Backup from ${formatShortDate(backup.exportedOn, today)}`}
          message="We’ll add what’s missing. Anything you’ve changed or removed since stays that way."
        />
        <SettingsGroup>
          <SettingsRow
            icon={User}
            label="Restore my settings too"
            description="Replaces your name, region, platforms and digest time"
            toggle={{
              isOn: includesPreferences,
              onChange: setIncludesPreferences,
            }}
          />
        </SettingsGroup>
        <SettingsGroup
          title="In this backup"
          footer="Your city is never in a backup."
        >
          {contents.map(({ icon, label, count }) => (
            <SettingsRow
              key={label}
              icon={icon}
              label={label}
              value={formatNumber(count)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
      <PinnedFooter
        status={`${formatCount(newTitleCount, 'title')} new to this phone`}
        action={{
          label: 'Restore',
          isLoading: isPending,
          onPress: () =>
            confirmRestore(
              { includesPreferences },
              { onSuccess: () => onImported(newTitleCount) },
            ),
        }}
      />
    </>
  );
}
