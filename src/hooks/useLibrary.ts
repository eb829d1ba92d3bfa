import { useStore } from 'zustand';

import { useSession } from '../store/session/useSession';
import type { Library } from '../types/library';

/** Re-renders only when the result of `selector` changes identity. */
export function useLibrary<Selection>(
  selector: (library: Library) => Selection,
): Selection {
  return useStore(useSession().library.state, selector);
}
