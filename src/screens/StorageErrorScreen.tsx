import {LANGUAGES} from '@gate-finder/common/api';
import {useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {ScreenFrame} from '../components/layout/ScreenFrame';
import {createI18n} from '../i18n/createI18n';
import {spacing} from '../utils/theme';

interface StorageErrorScreenProps {
  onRetry(): void;
}

/** The language is in the storage that failed to load, so all five are shown. */
export function StorageErrorScreen({
  onRetry,
}: StorageErrorScreenProps): ReactElement {
  const [i18n] = useState(() => createI18n(null));
  const retryLabel = `${i18n.t('common.retry')} · ${i18n.t('common.retry', {lng: 'en'})}`;

  return (
    <I18nextProvider i18n={i18n}>
      <ScreenFrame
        footer={
          <AppButton icon="refresh" label={retryLabel} onPress={onRetry} />
        }>
        <View style={styles.messages}>
          {LANGUAGES.map(language => (
            <AppText key={language} language={language} isCentered>
              {i18n.t('common.readFailed', {lng: language})}
            </AppText>
          ))}
        </View>
      </ScreenFrame>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  messages: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
});
