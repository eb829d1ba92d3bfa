import {
  formatPhoneSize,
  MEDIUM_PHONE,
  PHONE_MODELS,
  type PhoneModel,
} from '../../dev/preview/phoneModels';

interface ScreenshotProfile {
  /** The Playwright project, and the directory under build/screenshots. */
  name: string;
  model: PhoneModel;
  fontScale: number;
}

export const SCREENSHOT_PROFILES: ScreenshotProfile[] = [
  ...PHONE_MODELS.map(model => ({
    name: formatPhoneSize(model),
    model,
    fontScale: 1,
  })),
  { name: 'large-text', model: MEDIUM_PHONE, fontScale: 2 },
];
