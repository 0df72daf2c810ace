import type {Coordinates, Doorway} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDoorwayLabel, formatDoorwayName} from '../../i18n/formatGate';
import {formatDistance} from '../../i18n/formatMeasure';
import {computeDistanceM} from '../../model/geometry';
import {spacing} from '../../utils/theme';
import {GateRow} from './GateRow';

interface DoorwayRowProps {
  doorway: Doorway;
  position: Coordinates | null;
  isHighlighted: boolean;
  onPress(): void;
}

export function DoorwayRow({
  doorway,
  position,
  isHighlighted,
  onPress,
}: DoorwayRowProps): ReactElement {
  const {t} = useTranslation();
  const notes: string[] = [];
  if (doorway.isWomenEntrance) {
    notes.push(t('gates.womenEntrance'));
  }
  if (doorway.isWheelchairAccessible) {
    notes.push(t('gates.wheelchairAccess'));
  }

  return (
    <GateRow
      gateNumbers={doorway.gateNumbers}
      name={formatDoorwayName(t, doorway)}
      label={formatDoorwayLabel(t, doorway)}
      notes={notes}
      distance={
        position
          ? formatDistance(t, computeDistanceM(position, doorway))
          : undefined
      }
      isHighlighted={isHighlighted}
      style={styles.row}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {marginBottom: spacing.sm},
});
