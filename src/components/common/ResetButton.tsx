import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { Button } from './Button';

export function ResetButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: () => void;
}) {
  return (
    <Button
      label="Reset"
      variant="link"
      size="compact"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      disabled={disabled}
      onPress={() => onPress()}
    />
  );
}
