import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { useRestoreBackup } from '../../api/history';
import { listRestoredChanges, type Backup } from '../../domain/history/backup';
import { countImportedTitles } from '../../domain/history/importLog';
import { useSession } from '../../store/session/useSession';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { formatCount, formatNumber } from '../../utils/text';
import { PinnedFooter } from '../common/PinnedFooter';
import { ScrollContent } from '../common/ScrollContent';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { StatusHero } from '../common/StatusHero';

const CONTENTS = [
  { field: 'watched', icon: Eye, label: 'Watched' },
  { field: 'watchlist', icon: Bookmark, label: 'Watchlist' },
  { field: 'dismissed', icon: EyeOff, label: 'Not interested' },
  { field: 'conversations', icon: MessageCircle, label: 'Chats' },
  { field: 'digests', icon: Moon, label: 'Past digests' },
] as const;

interface BackupPreviewProps {
  backup: Backup;
  onImported: (titleCount: number) => void;
}

export function BackupPreview({ backup, onImported }: BackupPreviewProps) {
  const session = useSession();
  const today = useToday();
  const [includesPreferences, setIncludesPreferences] = useState(true);
  const [newTitleCount] = useState(() =>
    countImportedTitles(
      listRestoredChanges(backup, session.library.state.getState()),
    ),
  );
  const { mutate: confirmRestore, isPending } = useRestoreBackup(backup);

  return (
    <>
      <ScrollContent>
        <StatusHero
          icon={ArchiveRestore}
          tone="accent"
          title={`Backup from ${formatShortDate(backup.exportedOn, today)}`}
          message="We’ll add what’s missing. Anything already on this phone stays as it is."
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
          {CONTENTS.map(({ field, icon, label }) => (
            <SettingsRow
              key={field}
              icon={icon}
              label={label}
              value={formatNumber(backup[field].length)}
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
