import Play from 'lucide-react-native/icons/play';

import { useOpenOffer } from '../../hooks/useOpenOffer';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { Button, type ButtonProps } from '../common/Button';

interface WatchButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  title: Title;
  /** Reads "Watch" instead of "Watch on Netflix". */
  isPlatformHidden?: boolean;
}

/** Opens the title on the viewer's platform. Renders nothing if it is on none. */
export function WatchButton({
  title,
  isPlatformHidden = false,
  ...buttonProps
}: WatchButtonProps) {
  const { offer, platform } = usePlayableOffer(title);
  const openOffer = useOpenOffer();

  if (!offer) {
    return null;
  }
  const fullLabel = platform ? `Watch on ${platform.name}` : 'Watch';

  return (
    <Button
      {...buttonProps}
      label={isPlatformHidden ? 'Watch' : fullLabel}
      accessibilityLabel={fullLabel}
      icon={Play}
      isIconFilled
      onPress={() => openOffer(offer)}
    />
  );
}
