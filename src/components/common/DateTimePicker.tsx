import type { NativeDateTimePickerProps } from '../../services/nativeViews/nativeViews';
import { useServices } from '../../store/session/useServices';

/** Open while mounted: inline on iOS, a system dialog on Android. */
export function DateTimePicker(props: NativeDateTimePickerProps) {
  const { nativeViews } = useServices();

  return <nativeViews.DateTimePicker {...props} />;
}
