import MapPin from 'lucide-react-native/icons/map-pin';

import { useCitySearch } from '../api/cities';
import { Button } from '../components/common/Button';
import { LeaveDialog } from '../components/common/LeaveDialog';
import { CityPicker } from '../components/profile/CityPicker';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useProfile } from '../hooks/useProfile';
import { citySetting } from '../store/profile/profileSettings';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { offerUndo, reportSaveFailure } from '../store/toast';
import type { City } from '../types/city';

export function CityScreen() {
  const session = useSession();
  const { settings } = session;
  const search = useCitySearch(useProfile().region);
  const city = useSetting(citySetting);
  const saveCity = (nextCity: City) =>
    reportSaveFailure(session, settings.setValue(citySetting, nextCity));

  function removeCity(): Promise<boolean> {
    const removal = settings.setValue(citySetting, null);
    return offerUndo(
      session,
      'City removed',
      removal.then(() => () => settings.setValue(citySetting, city)),
    );
  }

  return (
    <SettingsPage title="City for weather">
      <CityPicker city={city} search={search} onChange={saveCity} />
      {city && (
        <Button
          label="Remove my city"
          variant="secondary"
          onPress={removeCity}
        />
      )}
      <LeaveDialog
        hasUnsavedInput={search.isSearching}
        icon={MapPin}
        title="Leave without choosing?"
        message="Tap a city in the list to save it."
      />
    </SettingsPage>
  );
}
