import Share from 'lucide-react-native/icons/share';

import { usePlatforms } from '../../api/platforms';
import { useShareSheet } from '../../api/sharing';
import type { ShareContext } from '../../domain/sharing/shareText';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { blockRepeatPress } from '../../utils/repeatPress';
import { IconButton, type IconButtonVariant } from '../common/IconButton';

interface ShareTextButtonProps {
  accessibilityLabel: string;
  variant: IconButtonVariant;
  buildText: (context: ShareContext) => string;
}

export function ShareTextButton({
  buildText,
  ...buttonProps
}: ShareTextButtonProps) {
  const access = useViewerAccess();
  const platforms = usePlatforms(access.region).data?.items ?? [];
  const { mutate } = useShareSheet();

  function shareText() {
    blockRepeatPress();
    mutate(documents => documents.shareText(buildText({ access, platforms })));
  }

  return <IconButton {...buttonProps} icon={Share} onPress={shareText} />;
}
