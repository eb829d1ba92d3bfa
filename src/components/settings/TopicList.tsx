import type { LucideIcon } from 'lucide-react-native';

import { Notice } from '../common/Notice';

export interface Topic {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function TopicList({ topics }: { topics: readonly Topic[] }) {
  return topics.map(topic => (
    <Notice key={topic.title} tone="info" {...topic} />
  ));
}
