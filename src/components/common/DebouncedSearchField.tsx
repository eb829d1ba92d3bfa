import { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SearchField } from './SearchField';

interface DebouncedSearchFieldProps {
  /** Receives the trimmed text once typing pauses, and "" at once. */
  onSearch: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  isOnSheet?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DEBOUNCE_MS = 120;

/** Holds the typed text itself, so that a keystroke re-renders nothing else. */
export function DebouncedSearchField({
  onSearch,
  placeholder = 'Search films, series and more',
  ...fieldProps
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const searchText = text.trim();

  useAndroidBack(text !== '', () => setText(''));

  useEffect(() => {
    if (searchText === '') {
      onSearch('');
      return;
    }
    const timer = setTimeout(() => onSearch(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText, onSearch]);

  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
    />
  );
}
