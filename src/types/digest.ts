import * as v from 'valibot';

import type { components } from '../services/http/schema';

export const digestSettingsSchema = v.object({
  hour: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(23)),
  minute: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(59)),
  frequency: v.picklist(['daily', 'thriceWeekly', 'off']),
});

export type DigestSettings = v.InferOutput<typeof digestSettingsSchema>;
export type DigestFrequency = DigestSettings['frequency'];

export type Digest = components['schemas']['Digest'];

export interface DigestPick {
  titleId: string;
  reason: string;
  /** The liked title that `reason` cites. */
  likedTitleId?: string | null;
}

export interface DigestSection {
  titleId: string;
  label: string;
  /** The liked title that `label` cites. */
  likedTitleId?: string | null;
  headline: string;
  text: string;
}

/** One date's digest. Its titles are in the title repository. */
export interface DigestEntry {
  date: string;
  /** The pick, then its alternates. */
  picks: DigestPick[];
  /** True while a digest that Home fetched on a day without a notification is unread. */
  isUnlisted?: boolean;
  /** The first pick that the viewer was shown, which the history keeps. */
  shownPick?: DigestPick;
  anniversary: DigestSection | null;
  story: DigestSection | null;
}

/** When a digest's notification was last scheduled for. */
export interface DigestDelivery {
  timestamp: number;
  /** The viewer's chosen time then, as "19:00". */
  timeOfDay: string;
}

export interface StoredDigest extends DigestEntry {
  /** Identifies the platforms and lists of the request that returned it. */
  requestKey: string;
  delivery: DigestDelivery | null;
}
