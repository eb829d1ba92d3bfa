import { useEffect, useId } from 'react';

const holderIds = new Set<string>();

/** True while a mounted component holds input that a reload would lose. */
export function hasUnsavedInput(): boolean {
  return holderIds.size > 0;
}

export function useUnsavedInput(isUnsaved: boolean): void {
  const id = useId();
  useEffect(() => {
    if (isUnsaved) {
      holderIds.add(id);
    }
    return () => {
      holderIds.delete(id);
    };
  }, [id, isUnsaved]);
}
