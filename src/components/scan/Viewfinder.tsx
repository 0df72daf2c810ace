import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import type {SignScanner} from '../../hooks/useSignScanner';
import {colors, radii} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';

interface ViewfinderProps {
  scanner: SignScanner;
}

export function Viewfinder({scanner}: ViewfinderProps): ReactElement {
  const {t} = useTranslation();
  const {CameraPreview} = useServices();
  const isVisible = useIsScreenVisible();
  const isReading = scanner.scanState.kind === 'reading';

  return (
    <>
      <View style={styles.camera}>
        <View style={StyleSheet.absoluteFill}>
          <CameraPreview
            ref={scanner.cameraRef}
            isActive={isVisible}
            onError={scanner.handleCameraError}
          />
        </View>
      </View>
      <AppButton
        icon="scan"
        label={t(isReading ? 'gates.scan.reading' : 'gates.scan.read')}
        isBusy={isReading}
        onPress={scanner.readSign}
      />
      <AppText color="textSecondary" isCentered>
        {t('gates.scan.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.black,
  },
});
