import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCitySearch } from '../../api/cities';
import { sizes, spacing } from '../../constants/theme';
import type { City } from '../../types/city';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { RetryRow } from '../common/RetryRow';
import { SearchField } from '../common/SearchField';
import { SettingsGroup } from '../common/SettingsGroup';
import { WeatherPreview } from './WeatherPreview';

interface CityPickerProps {
  city: City | null;
  region: string;
  onChange: (city: City) => void;
}

function getCityKey({ name, latitude, longitude }: City): string {
  return `${name}/${latitude}/${longitude}`;
}

export function CityPicker({ city, region, onChange }: CityPickerProps) {
  const [text, setText] = useState('');
  const { cities, isError, refetch } = useCitySearch(text, region);
  const isSearching = text.trim() !== '';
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
        maxLength={80}
      />
      {isError && (
        <RetryRow title="Couldn’t open the city list" onRetry={refetch} />
      )}
      {isSearching && cities?.length === 0 && (
        <AppText role="status" color="textSecondary">
          No match. Try the nearest town of 15,000 people or more.
        </AppText>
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
