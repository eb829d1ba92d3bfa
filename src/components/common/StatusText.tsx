import type { ComponentProps } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface StatusTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A line that screen readers announce when it appears or changes. */
export function StatusText(props: StatusTextProps) {
  useAnnouncement(props.children);
  return <AppText role="status" color="textSecondary" {...props} />;
}
