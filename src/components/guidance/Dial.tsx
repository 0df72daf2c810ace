import {getDoorway} from '@gate-finder/common/gates';
import {useMemo, type ReactElement} from 'react';
import {Svg} from 'react-native-svg';
import {
  computeDialLayout,
  isNearMarker,
  listLandmarkDoorways,
} from '../../model/dialLayout';
import {createGate, type Gate} from '../../model/gate';
import type {Guidance} from '../../model/guidance';
import {getDialAngleDeg} from '../../model/ringRoute';
import {DialArrow} from './DialArrow';
import {DIAL_VIEW_BOX, getPolarPoint, RING_RADIUS} from './dialGeometry';
import {DestinationMarker, LandmarkLabel, UserMarker} from './DialMarkers';
import {DialRing} from './DialRing';

const LANDMARK_RADIUS = RING_RADIUS + 25;
const DESTINATION_RADIUS = RING_RADIUS + 6;
/** Just inside the destination marker, which the user marker would otherwise cover. */
const ARRIVED_USER_RADIUS = RING_RADIUS - 34;

interface DialProps {
  gate: Gate;
  guidance: Guidance;
}

/** Holds digits only, because SVG text breaks Arabic joining on Android. */
export function Dial({gate, guidance}: DialProps): ReactElement {
  const layout = computeDialLayout(guidance, getDoorway(gate.doorwayId));
  const {destination, userAngleDeg, isUserAtDestination, arrowSweepDeg} =
    layout;
  const landmarks = useMemo(
    () => listLandmarkDoorways(destination.ringId),
    [destination.ringId],
  );
  const destinationNumber = createGate(destination, gate.gateNumber).gateNumber;

  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <DialRing ringId={destination.ringId} />
      {landmarks
        .filter(doorway => !isNearMarker(layout, getDialAngleDeg(doorway)))
        .map(doorway => (
          <LandmarkLabel
            key={doorway.id}
            point={getPolarPoint(LANDMARK_RADIUS, getDialAngleDeg(doorway))}
            gateNumber={doorway.gateNumbers[0]}
          />
        ))}
      {userAngleDeg !== null && arrowSweepDeg !== null && (
        <DialArrow
          startAngleDeg={userAngleDeg}
          sweepDeg={arrowSweepDeg}
          isDimmed={guidance.isNearKaaba}
        />
      )}
      {userAngleDeg !== null && (
        <UserMarker
          point={getPolarPoint(
            isUserAtDestination ? ARRIVED_USER_RADIUS : RING_RADIUS,
            userAngleDeg,
          )}
        />
      )}
      <DestinationMarker
        point={getPolarPoint(DESTINATION_RADIUS, getDialAngleDeg(destination))}
        gateNumber={destinationNumber}
        isTarget={destinationNumber === gate.gateNumber}
      />
    </Svg>
  );
}
