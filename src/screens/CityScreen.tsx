import { Button } from '../components/common/Button';
import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { CityPicker } from '../components/profile/CityPicker';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useProfile } from '../hooks/useProfile';
import { useRuntime } from '../hooks/useRuntime';
import { useSetting } from '../hooks/useSetting';
import { citySetting } from '../store/viewerSettings';
import type { City } from '../types/city';

export function CityScreen() {
  const { settings } = useRuntime();
  const { region } = useProfile();
  const city = useSetting(citySetting);
  const saveCity = (nextCity: City | null) =>
    reportSaveFailure(settings.setValue(citySetting, nextCity));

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
