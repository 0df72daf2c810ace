import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {cardStyles} from '../Card';
import {Touchable} from '../Touchable';
import {GateBadge} from './GateBadge';

interface GateRowProps {
  gateNumbers: number[];
  name: string;
  /** The name with its number, for screen readers. */
  label: string;
  notes?: string[];
  distance?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function GateRow({
  gateNumbers,
  name,
  label,
  notes = [],
  distance,
  isHighlighted = false,
  style,
  onPress,
}: GateRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={[label, ...notes, distance]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[
        cardStyles.surface,
        styles.row,
        isHighlighted && cardStyles.highlighted,
        style,
      ]}>
      <GateBadge gateNumbers={gateNumbers} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          {distance !== undefined && (
            <AppText color="textSecondary">{distance}</AppText>
          )}
        </View>
        {notes.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
  texts: {flex: 1},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1, maxWidth: '100%'},
});
