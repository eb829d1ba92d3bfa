import { digestSetting } from '../store/digest/digestSettings';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { reportSaveFailure } from '../store/toast';
import type { DigestFrequency, DigestSettings } from '../types/digest';
import { useNotificationPermission } from './useNotificationPermission';

interface DigestSettingsControls {
  settings: DigestSettings;
  saveTime(time: Date): Promise<boolean>;
  /** Turning the digest on asks for permission first. */
  saveFrequency(frequency: DigestFrequency): Promise<boolean>;
}

export function useDigestSettings(): DigestSettingsControls {
  const session = useSession();
  const { requestPermission } = useNotificationPermission();

  function saveFields(fields: Partial<DigestSettings>): Promise<boolean> {
    return reportSaveFailure(
      session,
      session.settings.updateValue(digestSetting, settings => ({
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
