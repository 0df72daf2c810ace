import {DATASET_VERSION} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {isolateLeftToRight} from '../../i18n/bidi';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

const ATTRIBUTION = '© OpenStreetMap contributors';
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function MapAttribution(): ReactElement {
  const {t} = useTranslation();
  const {openWebPage} = useOpenExternal();
  return (
    <Touchable
      role="link"
      accessibilityLabel={ATTRIBUTION}
      onPress={() => openWebPage(COPYRIGHT_URL)}
      style={styles.link}>
      <AppText language="en" variant="captionStrong" color="primary" isCentered>
        {ATTRIBUTION}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.datasetVersion', {
          version: isolateLeftToRight(DATASET_VERSION),
        })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {paddingVertical: spacing.sm, borderRadius: radii.md},
});
