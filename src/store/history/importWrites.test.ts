import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import {
  createConnectedDevice,
  syncInOrder,
} from '../../../test/sync/testDevice';
import { selectImportLog, upsertImportLog } from '../../database/importLog';
import { EMPTY_IMPORT_LOG } from '../../domain/history/importLog';

const LOG = {
  ...EMPTY_IMPORT_LOG,
  baseline: { ...EMPTY_IMPORT_LOG.baseline, choices: { '/Dune': 'dune-1984' } },
};

async function createSyncedDevices() {
  const cloud = createMemoryCloud();
  const importer = await createConnectedDevice(cloud);
  const other = await createConnectedDevice(cloud);
  await upsertImportLog(importer.session.database, LOG);
  await syncInOrder(importer, other);
  return { importer, other };
}

test('a sync keeps the import log', async () => {
  const { importer } = await createSyncedDevices();

  expect(await selectImportLog(importer.session.database)).toEqual(LOG);
});

test('an erase on another device clears the import log', async () => {
  const { importer, other } = await createSyncedDevices();
  await other.eraseAllData();

  await syncInOrder(importer);

  expect(await selectImportLog(importer.session.database)).toEqual(
    EMPTY_IMPORT_LOG,
  );
});
