import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../assets/icons';
import {colors, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {cardStyles} from '../Card';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function ActionTile({
  icon,
  label,
  isPrimary = false,
  onPress,
}: ActionTileProps): ReactElement {
  const contentColor = isPrimary ? 'onAccent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[cardStyles.surface, styles.tile, isPrimary && styles.primary]}>
      <Icon name={icon} color={contentColor} />
      <AppText variant="captionStrong" color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  primary: {backgroundColor: colors.primary, borderColor: colors.primary},
});
