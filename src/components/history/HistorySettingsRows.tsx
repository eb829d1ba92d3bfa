import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Import from 'lucide-react-native/icons/import';
import Table from 'lucide-react-native/icons/table';
import { Fragment } from 'react';

import { useExportFile } from '../../api/history';
import { exportBackup, exportCsv } from '../../store/history/exportLibrary';
import { SettingsDivider } from '../common/SettingsDivider';
import { SettingsRow } from '../common/SettingsRow';

const EXPORTS = [
  {
    icon: Archive,
    label: 'Export a backup',
    description: 'Restores everything but your city',
    exportFile: exportBackup,
  },
  {
    icon: Table,
    label: 'Export a spreadsheet',
    description: 'Your lists, ratings and notes, as CSV',
    exportFile: exportCsv,
  },
];

export function HistorySettingsRows() {
  const navigation = useNavigation();

  const { mutate, isPending } = useExportFile();

  return (
    <>
      <SettingsRow
        icon={Import}
        label="Import your history"
        description="Letterboxd, Netflix, Trakt and more"
        onPress={() => navigation.navigate('ImportHistory')}
      />
      {EXPORTS.map(option => (
        <Fragment key={option.label}>
          <SettingsDivider />
          <SettingsRow
            icon={option.icon}
            label={option.label}
            description={option.description}
            disabled={isPending}
            onPress={() => mutate(option.exportFile)}
          />
        </Fragment>
      ))}
    </>
  );
}
