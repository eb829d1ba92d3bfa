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
    errorMessage: 'Couldn’t export. Try again.',
    exportFile: exportBackup,
  },
  {
    icon: Table,
    label: 'Export a spreadsheet',
    description: 'Your lists, ratings and notes, as CSV',
    errorMessage: 'Couldn’t export. Check your connection.',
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
        description="Letterboxd, IMDb, Netflix or a backup"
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
            onPress={() => mutate(option)}
          />
        </Fragment>
      ))}
    </>
  );
}
