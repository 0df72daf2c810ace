import {z} from 'zod';
import type {Services} from '../../types/services';
import {createObservable, type Observable} from '../../utils/observable';
import {createSerialQueue} from '../../utils/serialQueue';

/** A value is stored under `key` as the JSON of `{version, value}`. */
export interface StoreDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface Store<Value> extends Observable<Value> {
  /**
   * Writes the result of `computeValue`, then publishes it. Rejects and keeps
   * the current value when the write fails. Updates run in call order.
   */
  updateValue(computeValue: (currentValue: Value) => Value): Promise<void>;
  /** Writes the definition's default value. */
  resetValue(): Promise<void>;
  /** True when the stored text failed to parse and the default is in use. */
  wasUnreadable: boolean;
}

function parseStoredText<Value>(
  {version, schema}: StoreDefinition<Value>,
  storedText: string,
): {value: Value} | null {
  const envelopeSchema = z.object({
    version: z.literal(version),
    value: z.unknown(),
  });
  try {
    return {
      value: schema.parse(envelopeSchema.parse(JSON.parse(storedText)).value),
    };
  } catch {
    return null;
  }
}

export function createStore<Value>(
  definition: StoreDefinition<Value>,
  storedText: string | null,
  {storage, idGenerator}: Pick<Services, 'storage' | 'idGenerator'>,
): Store<Value> {
  const {key, version, schema, defaultValue} = definition;
  const parsed =
    storedText === null ? null : parseStoredText(definition, storedText);
  const observable = createObservable(parsed ? parsed.value : defaultValue);
  const enqueueWrite = createSerialQueue();
  let unreadableText = parsed ? null : storedText;

  async function writeValue(value: Value): Promise<void> {
    // An invalid value would make the whole store unreadable at the next launch.
    schema.parse(value);
    if (unreadableText !== null) {
      await storage.setItem(
        `${key}.backup.${idGenerator.createUuid()}`,
        unreadableText,
      );
      unreadableText = null;
    }
    await storage.setItem(key, JSON.stringify({version, value}));
    observable.setValue(value);
  }

  return {
    getValue: observable.getValue,
    subscribe: observable.subscribe,
    updateValue: computeValue =>
      enqueueWrite(() => writeValue(computeValue(observable.getValue()))),
    resetValue: () => enqueueWrite(() => writeValue(defaultValue)),
    wasUnreadable: unreadableText !== null,
  };
}
