import {
  buildRecommendationRequest,
  buildViewerAccess,
} from '../../domain/profile/viewerContext';
import type { VerificationCriteria } from '../../domain/recommendations/verification';
import type {
  RecommendationRequest,
  ViewerAccess,
} from '../../types/catalogue';
import type { Profile } from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import type { ViewerSession } from '../session/viewerSession';
import { profileSetting } from './profileSettings';

/** Stands for the profile before onboarding and after an erase. It is never stored. */
export const DEFAULT_PROFILE: Profile = {
  firstName: '',
  region: 'US',
  platformIds: [],
  bundleRoute: false,
  createdAt: 0,
};

export function getProfile(session: ViewerSession): Profile {
  return session.settings.getValue(profileSetting) ?? DEFAULT_PROFILE;
}

export function isOnboardingComplete(session: ViewerSession): boolean {
  return session.settings.getValue(profileSetting) !== null;
}

/** Saves the fields that `update` returns. The first save completes onboarding. */
export function updateProfile(
  session: ViewerSession,
  update: (profile: Profile) => Partial<Profile>,
): Promise<void> {
  return session.settings.updateValue(profileSetting, previous => {
    const profile = previous ?? {
      ...DEFAULT_PROFILE,
      createdAt: session.services.clock.getNow().getTime(),
    };
    return {
      ...profile,
      ...update(profile),
      ...session.generateVersion(previous),
    };
  });
}

export function getToday(session: ViewerSession): string {
  return toCalendarDate(session.services.clock.getNow());
}

export function getViewerAccess(session: ViewerSession): ViewerAccess {
  return buildViewerAccess(getProfile(session), getToday(session));
}

export function getVerificationCriteria(
  session: ViewerSession,
): VerificationCriteria {
  const { watched, progress, dismissed } = session.library.state.getState();
  return { access: getViewerAccess(session), watched, progress, dismissed };
}

export function getRecommendationRequest(
  session: ViewerSession,
): RecommendationRequest {
  return buildRecommendationRequest(
    getViewerAccess(session),
    session.library.state.getState(),
  );
}
