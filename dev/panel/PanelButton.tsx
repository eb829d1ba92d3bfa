import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';

export function PanelButton(props: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return <Button variant="secondary" size="compact" {...props} />;
}
