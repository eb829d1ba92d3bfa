import { buildTitleShareText } from '../../domain/sharing/shareText';
import type { Title } from '../../types/catalogue';
import type { IconButtonVariant } from '../common/IconButton';
import { ShareTextButton } from './ShareTextButton';

interface ShareTitleButtonProps {
  title: Title;
  variant?: IconButtonVariant;
}

export function ShareTitleButton({
  title,
  variant = 'overlay',
}: ShareTitleButtonProps) {
  return (
    <ShareTextButton
      accessibilityLabel="Share"
      variant={variant}
      buildText={context => buildTitleShareText(title, context)}
    />
  );
}
