import { useStore } from 'zustand';

import type { Library } from '../types/records';
import { useRuntime } from './useRuntime';

/** Re-renders only when the result of `selector` changes identity. */
export function useLibrary<Selection>(
  selector: (library: Library) => Selection,
): Selection {
  return useStore(useRuntime().library.state, selector);
}
