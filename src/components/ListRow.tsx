import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../assets/icons';
import {spacing} from '../utils/theme';
import {MAX_INDENTED_FONT_SCALE} from '../utils/typography';
import {AppText} from './AppText';
import {cardStyles} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A settings row: a card with an icon and a chevron. */
export function ListRow({
  icon,
  title,
  description,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[cardStyles.surface, styles.row]}>
      <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}
          color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}
            color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevronForward" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
