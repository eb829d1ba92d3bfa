import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { SettingsStorage } from '../../services/settingsStorage/settingsStorage';

/** A small persistent value. "Erase my data" removes `viewer.` keys and keeps `device.` keys. */
export interface Setting<Value> {
  key: `${'viewer' | 'device'}.${string}`;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

export interface SettingsStore {
  /** The JSON text of each stored setting, by key. */
  state: StoreApi<ReadonlyMap<string, string>>;
  getValue<Value>(setting: Setting<Value>): Value;
  /** Writes to storage, then publishes. A rejected write changes nothing. */
  setValue<Value>(setting: Setting<Value>, value: Value): Promise<void>;
  /** As `setValue`, with `update` applied to the value after all earlier writes. */
  updateValue<Value>(
    setting: Setting<Value>,
    update: (value: Value) => Value,
  ): Promise<void>;
  /** Removes `keys`, by default every `viewer.` key. */
  removeValues(keys?: readonly string[]): Promise<void>;
}

export function isViewerKey(key: string): boolean {
  return key.startsWith('viewer.');
}

const settingTextSchema = v.pipe(v.string(), v.parseJson());

export async function loadSettingsStore(
  storage: SettingsStorage,
): Promise<SettingsStore> {
  const entries = await storage.multiGet(await storage.getAllKeys());
  const state = createStore<ReadonlyMap<string, string>>(
    () => new Map(entries.map(([key, text]) => [key, text ?? ''])),
  );
  const mutex = new Mutex();
  // Keeps the identity of a value stable until its text changes.
  const parsedValues = new Map<string, { text?: string; value: unknown }>();

  function getValue<Value>(setting: Setting<Value>): Value {
    const text = state.getState().get(setting.key);
    let parsed = parsedValues.get(setting.key);
    if (!parsed || parsed.text !== text) {
      const result = v.safeParse(
        v.pipe(settingTextSchema, setting.schema),
        text,
      );
      parsed = {
        text,
        value: result.success ? result.output : setting.defaultValue,
      };
      parsedValues.set(setting.key, parsed);
    }
    return parsed.value as Value;
  }

  function updateValue<Value>(
    setting: Setting<Value>,
    update: (value: Value) => Value,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const value = v.parse(setting.schema, update(getValue(setting)));
      const text = JSON.stringify(value);
      if (text !== state.getState().get(setting.key)) {
        await storage.setItem(setting.key, text);
        state.setState(texts => new Map(texts).set(setting.key, text), true);
      }
    });
  }

  return {
    state,
    getValue,
    updateValue,
    setValue: (setting, value) => updateValue(setting, () => value),
    removeValues: selectedKeys =>
      mutex.runExclusive(async () => {
        const texts = new Map(state.getState());
        const keys =
          selectedKeys ?? (await storage.getAllKeys()).filter(isViewerKey);
        await storage.multiRemove(keys);
        keys.forEach(key => texts.delete(key));
        state.setState(texts, true);
      }),
  };
}
