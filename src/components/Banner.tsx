import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../assets/icons';
import {colors, type ColorName} from '../utils/theme';
import {MAX_INDENTED_FONT_SCALE} from '../utils/typography';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

type BannerTone = 'info' | 'warning' | 'error';

const TONE_COLORS: Record<BannerTone, {icon: ColorName; border: ColorName}> = {
  info: {icon: 'textSecondary', border: 'border'},
  warning: {icon: 'gold', border: 'gold'},
  error: {icon: 'error', border: 'error'},
};

interface BannerProps {
  tone?: BannerTone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons that offer the way forward. */
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon = tone === 'info' ? 'info' : 'alert',
  title,
  message,
  children,
}: BannerProps): ReactElement {
  const toneColors = TONE_COLORS[tone];
  return (
    <Card style={{borderColor: colors[toneColors.border]}}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.row}>
        <Icon name={icon} color={toneColors.icon} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}>
              {title}
            </AppText>
          )}
          <AppText
            color={title === undefined ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  texts: {flex: 1},
});
