import { Button } from '../components/common/Button';
import { CityPicker } from '../components/profile/CityPicker';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useProfile } from '../hooks/useProfile';
import { citySetting } from '../store/profile/profileSettings';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { reportSaveFailure } from '../store/toast';
import type { City } from '../types/city';

export function CityScreen() {
  const session = useSession();
  const { settings } = session;
  const { region } = useProfile();
  const city = useSetting(citySetting);
  const saveCity = (nextCity: City | null) =>
    reportSaveFailure(session, settings.setValue(citySetting, nextCity));

  return (
    <SettingsPage title="City for weather">
      <CityPicker city={city} region={region} onChange={saveCity} />
      {city && (
        <Button
          label="Remove my city"
          variant="secondary"
          onPress={() => saveCity(null)}
        />
      )}
    </SettingsPage>
  );
}
