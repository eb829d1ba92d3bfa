import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { digestSetting } from '../store/notificationSettings';
import type { DigestFrequency, DigestSettings } from '../types/digest';
import { useNotificationPermission } from './useNotificationPermission';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

interface DigestSettingsControls {
  settings: DigestSettings;
  saveTime(time: Date): Promise<boolean>;
  /** Turning the digest on asks for permission first. */
  saveFrequency(frequency: DigestFrequency): Promise<boolean>;
}

export function useDigestSettings(): DigestSettingsControls {
  const runtime = useRuntime();
  const { requestPermission } = useNotificationPermission();

  function saveFields(fields: Partial<DigestSettings>): Promise<boolean> {
    return reportSaveFailure(
      runtime.settings.updateValue(digestSetting, settings => ({
        ...settings,
        ...fields,
      })),
    );
  }

  return {
    settings: useSetting(digestSetting),
    saveTime: time =>
      saveFields({ hour: time.getHours(), minute: time.getMinutes() }),
    async saveFrequency(frequency) {
      if (frequency !== 'off') {
        await requestPermission();
      }
      return saveFields({ frequency });
    },
  };
}
