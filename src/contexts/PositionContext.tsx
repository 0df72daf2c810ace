import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {
  createPositionTracker,
  type PositionReading,
} from '../services/location/positionTracker';
import type {Observable} from '../utils/observable';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

const [PositionContext, usePositionTracker] =
  createRequiredContext<Observable<PositionReading>>('PositionContext');
export {usePositionTracker};

/** Provides the tracker, not its value, so a fix re-renders only its subscribers. */
export function PositionProvider({children}: PropsWithChildren): ReactElement {
  const {locationProvider} = useServices();
  const [tracker] = useState(() => createPositionTracker(locationProvider));
  return <PositionContext value={tracker}>{children}</PositionContext>;
}
