import type { SyncStoreErrorCode } from '../../src/domain/sync/syncStatus';
import type { SyncStore } from '../../src/services/sync/syncStore';

type CloudFault = 'credentials' | 'full-disk' | 'write-outage';

interface CloudHarness {
  /** Each call gives another client of the same, initially empty, cloud. */
  createStore(): SyncStore;
  setFault(fault: CloudFault | null): void;
  expectedErrorCodes: Record<CloudFault, SyncStoreErrorCode>;
}

const FAULTS: CloudFault[] = ['credentials', 'full-disk', 'write-outage'];
const LARGE_CONTENT = 'x'.repeat(2_000_000);

/** The behaviour that sync relies on in every `SyncStore`. */
export function describeSyncStoreContract(getHarness: () => CloudHarness) {
  describe('SyncStore contract', () => {
    let harness: CloudHarness;
    let store: SyncStore;

    async function listNames() {
      return (await store.listFiles()).map(file => file.name).sort();
    }

    beforeEach(() => {
      harness = getHarness();
      store = harness.createStore();
    });

    test('lists nothing in a new cloud', async () => {
      expect(await store.listFiles()).toEqual([]);
    });

    test('lists exactly the files that were written', async () => {
      await store.writeFile('a.json', '1');
      await store.writeFile('b.json', '2');

      expect(await listNames()).toEqual(['a.json', 'b.json']);
    });

    test('reads a missing file as null', async () => {
      expect(await store.readFile('a.json')).toBeNull();
    });

    test.each([
      ['text outside ASCII', '{"note":"Amélie 千尋 🍿 <&>\\n"}'],
      ['two megabytes', LARGE_CONTENT],
    ])('gives another client %s unchanged', async (_, content) => {
      await store.writeFile('a.json', content);

      expect(await harness.createStore().readFile('a.json')).toBe(content);
    });

    test('replaces the content of an existing file', async () => {
      await store.writeFile('a.json', 'the longer content');
      await store.writeFile('a.json', 'short');

      expect(await store.readFile('a.json')).toBe('short');
    });

    test('never reports the old revision for new content', async () => {
      await store.writeFile('a.json', '1');
      const [before] = await store.listFiles();
      await store.writeFile('a.json', '12');
      const [after] = await store.listFiles();

      expect(after.revision ?? 'unknown').not.toBe(before.revision);
    });

    test('deletes only the named file', async () => {
      await store.writeFile('a.json', '1');
      await store.writeFile('b.json', '2');

      await store.deleteFile('a.json');

      expect(await listNames()).toEqual(['b.json']);
    });

    test('deletes a missing file without an error', async () => {
      await expect(store.deleteFile('a.json')).resolves.toBeUndefined();
    });

    describe.each(FAULTS)('with the fault "%s"', fault => {
      beforeEach(async () => {
        await store.writeFile('a.json', 'original');
        harness.setFault(fault);
      });

      test('rejects a write with a code that names the cause', async () => {
        await expect(
          store.writeFile('a.json', LARGE_CONTENT),
        ).rejects.toMatchObject({ code: harness.expectedErrorCodes[fault] });
      });

      test('leaves one complete file once a retry succeeds', async () => {
        await expect(
          store.writeFile('a.json', LARGE_CONTENT),
        ).rejects.toThrow();
        harness.setFault(null);

        await store.writeFile('a.json', 'retried');

        expect(await listNames()).toEqual(['a.json']);
        expect(await store.readFile('a.json')).toBe('retried');
      });
    });
  });
}
