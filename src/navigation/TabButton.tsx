import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {colors, radii, spacing} from '../utils/theme';

const TAB_ICONS = {
  Home: 'door',
  FoundFeed: 'foundItems',
  Calendar: 'calendar',
  Settings: 'settings',
} as const;
const MAX_BADGE_COUNT = 99;
/** Four labels share 320 dp. */
const MAX_LABEL_FONT_SCALE = 1.1;

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

export function TabButton({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={
        badgeCount > 0 ? t('common.tabWithBadge', {label, badgeCount}) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}>
      <View>
        <Icon name={TAB_ICONS[name]} size={26} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              language="en"
              variant="captionStrong"
              color="onAccent"
              maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -4,
    start: 18,
    width: 32,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
