import { createPhoneServices } from '../src/services/createPhoneServices';
import type { DevServices } from './devControls';
import { createFakeBilling } from './fakes/fakeBilling';
import { createLocalFileCloud } from './fakes/fakeCloud';
import { FAKE_OPERATOR } from './fakes/fakeOperator';
import { createFakeSyncStoreFactory } from './fakes/fakeSyncStoreFactory';

export function createDevPhoneServices(serverUrl: string): DevServices {
  const phoneServices = createPhoneServices({
    serverUrl,
    operator: FAKE_OPERATOR,
  });
  return {
    ...phoneServices,
    billing: createFakeBilling(phoneServices.clock),
    syncStores: createFakeSyncStoreFactory(createLocalFileCloud(serverUrl)),
  };
}
