import type {ReactElement} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {cardStyles} from '../Card';
import {Touchable} from '../Touchable';
import {GateBadge} from './GateBadge';

/** With less room, relative to their size, the texts wrap below the badge. */
const MIN_TEXT_WIDTH_DP = 100;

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
  const {fontScale} = useWindowDimensions();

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
      <View style={styles.badge}>
        <GateBadge gateNumbers={gateNumbers} />
      </View>
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH_DP * fontScale}]}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  // As wide as "81–83", so that the names line up.
  badge: {minWidth: 78},
  texts: {flexGrow: 1, flexShrink: 1},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1, maxWidth: '100%'},
});
