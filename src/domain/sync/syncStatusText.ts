import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { formatCount } from '../../utils/text';
import type { SyncProvider } from './syncConnection';
import type { SyncProblem, SyncStatus } from './syncStatus';

export interface SyncStatusText {
  /** Short enough for the Library header. */
  label: string;
  title: string;
  message: string;
}

export const PROVIDER_NAMES: Record<SyncProvider, string> = {
  icloud: 'iCloud',
  webdav: 'WebDAV',
};

/** Each message holds both for a failed sync and for a failed first connection. */
export const PROBLEM_TEXTS: Record<SyncProblem, SyncStatusText> = {
  unreachable: {
    label: 'Can’t connect',
    title: 'Can’t reach your cloud',
    message: 'Check your connection, and that the server is running.',
  },
  unauthorized: {
    label: 'Check password',
    title: 'Your cloud refused the password',
    message:
      'Check the username and password. With two-step sign-in, use an app password.',
  },
  'digest-only': {
    label: 'Can’t sign in',
    title: 'Your cloud only offers Digest sign-in',
    message: 'Turn on Basic authentication on the server. HTTPS keeps it safe.',
  },
  forbidden: {
    label: 'No access',
    title: 'Your cloud refused access',
    message: 'This account needs permission to read and write in that folder.',
  },
  'signed-out': {
    label: 'iCloud is off',
    title: 'iCloud Drive is off',
    message:
      'Sign in to iCloud in the Settings app, and turn on iCloud Drive for Nightreel.',
  },
  'invalid-address': {
    label: 'Check address',
    title: 'No WebDAV folder at that address',
    message: 'Copy the full WebDAV address from your cloud’s settings.',
  },
  'storage-full': {
    label: 'Storage full',
    title: 'There’s no room to sync',
    message: 'Free up some space in your cloud or on this phone.',
  },
  'download-pending': {
    label: 'Downloading…',
    title: 'iCloud is still downloading',
    message: 'Your other devices’ changes will be here in a moment.',
  },
  'server-error': {
    label: 'Cloud error',
    title: 'Your cloud had a problem',
    message: 'This usually passes. Try again in a few minutes.',
  },
  'damaged-file': {
    label: 'Damaged file',
    title: 'A sync file is damaged',
    message:
      'We skipped it. Open Nightreel on your other device to repair it, or remove the file.',
  },
  'newer-format': {
    label: 'Update needed',
    title: 'Update Nightreel to keep syncing',
    message: 'Another of your devices uses a newer version.',
  },
  'device-error': {
    label: 'Not synced',
    title: 'This phone couldn’t finish syncing',
    message: 'Check that it has some free space, then try again.',
  },
};

const STATUS_TEXTS = {
  off: {
    label: 'Sync off',
    title: 'Sync is off',
    message: 'Your lists are only on this phone.',
  },
  offline: {
    label: 'Will sync later',
    title: 'You’re offline',
    message:
      'Changes are saved on this phone, and will sync when you’re back online.',
  },
  syncing: {
    label: 'Syncing…',
    title: 'Syncing…',
    message: 'Bringing your cloud up to date.',
  },
} satisfies Record<string, SyncStatusText>;

function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < DAY_MS
    ? `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`
    : `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function describeSyncStatus(
  status: SyncStatus,
  now: number,
): SyncStatusText {
  switch (status.kind) {
    case 'synced':
      return {
        label: 'Synced',
        title: `Synced ${formatAge(now - status.syncedAt)}`,
        message: 'Your changes sync automatically.',
      };
    case 'problem':
      return PROBLEM_TEXTS[status.problem];
    default:
      return STATUS_TEXTS[status.kind];
  }
}
