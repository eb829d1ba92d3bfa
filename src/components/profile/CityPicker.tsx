import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { CitySearch } from '../../api/cities';
import { sizes, spacing } from '../../constants/theme';
import type { City } from '../../types/city';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { RetryRow } from '../common/RetryRow';
import { SearchField } from '../common/SearchField';
import { SettingsGroup } from '../common/SettingsGroup';
import { StatusText } from '../common/StatusText';
import { WeatherPreview } from './WeatherPreview';

interface CityPickerProps {
  city: City | null;
  search: CitySearch;
  onChange: (city: City) => void;
}

function getCityKey({ name, latitude, longitude }: City): string {
  return `${name}/${latitude}/${longitude}`;
}

export function CityPicker({ city, search, onChange }: CityPickerProps) {
  const { text, setText, cities, isSearching, isError, refetch } = search;
  const selectedCities = city ? [city] : [];
  const listedCities = isSearching ? (cities ?? []) : selectedCities;

  function selectCity(selectedCity: City) {
    Keyboard.dismiss();
    setText('');
    onChange(selectedCity);
  }

  return (
    <View style={styles.picker}>
      <SearchField
        icon={MapPin}
        placeholder="Type your city"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() =>
          isSearching && cities?.[0] && selectCity(cities[0])
        }
        maxLength={80}
      />
      {isError && (
        <RetryRow title="Couldn’t open the city list" onRetry={refetch} />
      )}
      {isSearching && cities?.length === 0 && (
        <StatusText>
          No match. Try the nearest town of 15,000 people or more.
        </StatusText>
      )}
      {listedCities.length > 0 && (
        <SettingsGroup>
          {listedCities.map(listedCity => (
            <OptionRow
              key={getCityKey(listedCity)}
              label={listedCity.name}
              value={listedCity.area}
              isSelected={
                city !== null && getCityKey(city) === getCityKey(listedCity)
              }
              onPress={() => selectCity(listedCity)}
            />
          ))}
        </SettingsGroup>
      )}
      <WeatherPreview />
      <View style={styles.note}>
        <Icon icon={Lock} size={sizes.iconSmall} color="textTertiary" />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.noteText}
        >
          Your city never leaves this phone, and we never ask for your location.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  note: { flexDirection: 'row', gap: spacing.gridGap },
  noteText: { flex: 1 },
});
