import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';

import { useServices } from '../../store/session/useServices';
import { showToast } from '../../store/toast';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';

function openLink(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: failureMessage }),
  );
}

export function ContactRow() {
  const { contactEmail } = useServices().operator;
  return (
    <SettingsRow
      icon={Mail}
      label="Contact us"
      description={contactEmail}
      onPress={() =>
        openLink(`mailto:${contactEmail}`, 'No mail app is set up.')
      }
    />
  );
}

/** Links to one of the operator's public documents, and to the operator. */
export function OperatorLinks({ label, url }: { label: string; url: string }) {
  return (
    <SettingsGroup>
      <SettingsRow
        icon={FileText}
        label={label}
        onPress={() => openLink(url, 'Couldn’t open that page.')}
      />
      <ContactRow />
    </SettingsGroup>
  );
}
