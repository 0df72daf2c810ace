import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {spacing} from '../utils/theme';

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      accessibilityLabel={t('common.loading')}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: spacing.lg},
});
