import type {IdGenerator} from '../../src/types/device';

/** Random, not sequential, so that two fake phones can share one server. */
export function createFakeIdGenerator(): IdGenerator {
  return {createUuid: () => crypto.randomUUID()};
}
