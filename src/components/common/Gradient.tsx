import type { NativeGradientProps } from '../../services/nativeViews/nativeViews';
import { useServices } from '../../store/session/useServices';

const END_POINTS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};
const START_POINT = { x: 0, y: 0 };

interface GradientProps extends Omit<NativeGradientProps, 'start' | 'end'> {
  direction?: keyof typeof END_POINTS;
}

export function Gradient({ direction = 'vertical', ...props }: GradientProps) {
  const { nativeViews } = useServices();

  return (
    <nativeViews.Gradient
      {...props}
      start={START_POINT}
      end={END_POINTS[direction]}
    />
  );
}
