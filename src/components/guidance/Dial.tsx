import {getDoorway} from '@gate-finder/common/gates';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';
import {
  computeDialLayout,
  hasRoomOnDial,
  listLandmarkDoorways,
} from '../../model/dialLayout';
import type {Gate} from '../../model/gate';
import type {Guidance} from '../../model/guidance';
import {DialArrow} from './DialArrow';
import {DialCentre} from './DialCentre';
import {DIAL_VIEW_BOX} from './dialGeometry';
import {DoorwayMarker, LandmarkLabel, UserMarker} from './DialMarkers';
import {DialRing} from './DialRing';

/** Below this height, landmark labels would be under 14 dp. */
const MIN_FULL_HEIGHT_DP = 264;
const COMPACT_MARKER_SCALE = 1.3;

interface DialProps {
  gate: Gate;
  guidance: Guidance;
}

/**
 * Takes the height that the screen has left. The SVG holds digits only, because
 * its text breaks Arabic joining on Android.
 */
export function Dial({gate, guidance}: DialProps): ReactElement {
  const [isCompact, setIsCompact] = useState(false);
  const targetDoorway = getDoorway(gate.doorwayId);
  const layout = computeDialLayout(guidance, targetDoorway);
  const {destination, userAngleDeg, arrowSweepDeg} = layout;
  const landmarks = isCompact ? [] : listLandmarkDoorways(destination.ringId);
  const markedDoorways = hasRoomOnDial(layout, targetDoorway)
    ? [targetDoorway, destination]
    : [destination];

  return (
    <View
      onLayout={event =>
        setIsCompact(event.nativeEvent.layout.height < MIN_FULL_HEIGHT_DP)
      }
      style={[
        styles.dial,
        guidance.state === 'positionUnknown' && styles.withoutDistance,
      ]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
          <DialRing ringId={destination.ringId} />
          {landmarks
            .filter(
              doorway =>
                hasRoomOnDial(layout, doorway) && doorway !== targetDoorway,
            )
            .map(doorway => (
              <LandmarkLabel key={doorway.id} doorway={doorway} />
            ))}
          {userAngleDeg !== null && arrowSweepDeg !== null && (
            <DialArrow
              startAngleDeg={userAngleDeg}
              sweepDeg={arrowSweepDeg}
              isDimmed={guidance.isNearKaaba}
            />
          )}
          {userAngleDeg !== null && <UserMarker angleDeg={userAngleDeg} />}
          {markedDoorways.map(doorway => (
            <DoorwayMarker
              key={doorway.id}
              doorway={doorway}
              gate={gate}
              scale={isCompact ? COMPACT_MARKER_SCALE : 1}
            />
          ))}
        </Svg>
      </View>
      <DialCentre guidance={guidance} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
  },
  withoutDistance: {minHeight: 164},
});
