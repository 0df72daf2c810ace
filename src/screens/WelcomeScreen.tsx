import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MosqueImage from '../assets/images/mosque.svg';
import {AppText} from '../components/AppText';
import {ScreenFrame} from '../components/layout/ScreenFrame';
import {LanguageList} from '../components/settings/LanguageList';
import {colors, radii, spacing} from '../utils/theme';

/** The first launch: one tap chooses the language. */
export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame>
      <View style={styles.hero}>
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </AppText>
        <AppText
          language="en"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={1.4}>
          {t('common.appName', {lng: 'en'})}
        </AppText>
        <View aria-hidden style={styles.illustration}>
          <MosqueImage
            width="100%"
            height="100%"
            viewBox="22 0 168 100"
            preserveAspectRatio="xMidYMax meet"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <LanguageList selectedLanguage={null} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.header,
  },
  illustration: {flexGrow: 1, minHeight: 40},
});
