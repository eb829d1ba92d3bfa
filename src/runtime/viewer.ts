import type { VerificationCriteria } from '../domain/verification';
import {
  buildRecommendationRequest,
  buildViewerAccess,
} from '../domain/viewerContext';
import { profileSetting } from '../store/viewerSettings';
import type { RecommendationRequest, ViewerAccess } from '../types/catalogue';
import type { Profile } from '../types/records';
import { toCalendarDate } from '../utils/calendarDate';
import type { AppRuntime } from './appRuntime';

/** Stands for the profile before onboarding and after an erase. It is never stored. */
export const DEFAULT_PROFILE: Profile = {
  firstName: '',
  region: 'US',
  platformIds: [],
  bundleRoute: false,
  createdAt: 0,
};

export function getProfile(runtime: AppRuntime): Profile {
  return runtime.settings.getValue(profileSetting) ?? DEFAULT_PROFILE;
}

export function isOnboardingComplete(runtime: AppRuntime): boolean {
  return runtime.settings.getValue(profileSetting) !== null;
}

/** Saves the fields that `update` returns. The first save completes onboarding. */
export function updateProfile(
  runtime: AppRuntime,
  update: (profile: Profile) => Partial<Profile>,
): Promise<void> {
  return runtime.settings.updateValue(profileSetting, previous => {
    const profile = previous ?? {
      ...DEFAULT_PROFILE,
      createdAt: runtime.services.clock.getNow().getTime(),
    };
    return {
      ...profile,
      ...update(profile),
      ...runtime.generateVersion(previous),
    };
  });
}

export function getToday(runtime: AppRuntime): string {
  return toCalendarDate(runtime.services.clock.getNow());
}

export function getViewerAccess(runtime: AppRuntime): ViewerAccess {
  return buildViewerAccess(getProfile(runtime), getToday(runtime));
}

export function getVerificationCriteria(
  runtime: AppRuntime,
): VerificationCriteria {
  const { watched, dismissed } = runtime.library.state.getState();
  return { access: getViewerAccess(runtime), watched, dismissed };
}

export function getRecommendationRequest(
  runtime: AppRuntime,
): RecommendationRequest {
  return buildRecommendationRequest(
    getViewerAccess(runtime),
    runtime.library.state.getState(),
  );
}
