import {useStores} from '../contexts/StoresContext';
import {useServices} from '../contexts/ServicesContext';
import {useTryWrite} from './useTryWrite';

type SetManualPosition = (doorwayId: string | null) => Promise<boolean>;

/** Returns a function that sets the "I am at" doorway; null returns to GPS. */
export function useSetManualPosition(): SetManualPosition {
  const {clock} = useServices();
  const {manualPosition} = useStores();
  const tryWrite = useTryWrite();

  return doorwayId =>
    tryWrite(
      manualPosition.updateValue(() =>
        doorwayId === null ? null : {doorwayId, timestampMs: clock.getNowMs()},
      ),
    );
}
