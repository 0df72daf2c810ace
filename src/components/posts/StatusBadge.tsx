import type {FoundItemStatus, LostItemStatus} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {colors, radii, spacing, type ColorName} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

export type BadgeName =
  | FoundItemStatus
  | LostItemStatus
  | 'queued'
  | 'refused'
  | 'newMatch'
  | 'nearbyMatch';

const BADGE_STYLES: Record<BadgeName, {icon: IconName; fill: ColorName}> = {
  queued: {icon: 'clock', fill: 'gold'},
  refused: {icon: 'alert', fill: 'error'},
  newMatch: {icon: 'bell', fill: 'primary'},
  nearbyMatch: {icon: 'pin', fill: 'header'},
  waiting: {icon: 'door', fill: 'header'},
  returned: {icon: 'check', fill: 'header'},
  removed: {icon: 'close', fill: 'header'},
  open: {icon: 'search', fill: 'header'},
  found: {icon: 'check', fill: 'header'},
  closed: {icon: 'close', fill: 'header'},
};

interface StatusBadgeProps {
  name: BadgeName;
}

export function StatusBadge({name}: StatusBadgeProps): ReactElement {
  const {t} = useTranslation();
  const {icon, fill} = BADGE_STYLES[name];
  const color = fill === 'header' ? 'text' : 'onAccent';
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {t(`items.status.${name}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: {flexShrink: 1},
});
