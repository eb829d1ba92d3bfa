import { useServices } from '../../hooks/useServices';
import type { NativeDateTimePickerProps } from '../../services/nativeViews/nativeViews';

/** Open while mounted: inline on iOS, a system dialog on Android. */
export function DateTimePicker(props: NativeDateTimePickerProps) {
  const { nativeViews } = useServices();

  return <nativeViews.DateTimePicker {...props} />;
}
