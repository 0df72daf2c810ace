import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {GateCard} from '../components/gates/GateCard';
import {Screen} from '../components/layout/Screen';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {
  formatCityName,
  formatGateLabel,
  formatMosqueName,
} from '../i18n/formatGate';
import type {Gate} from '../model/gate';
import {formatGateLink} from '../model/gateLink';
import {colors, radii, spacing} from '../utils/theme';

const QR_CODE_SIZE_DP = 224;

type ShareGateScreenProps = StaticScreenProps<{gate: Gate}>;

export function ShareGateScreen({route}: ShareGateScreenProps): ReactElement {
  const {gate} = route.params;
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showMessage = useShowMessage();
  const link = formatGateLink(gate);

  function shareMessage(): void {
    const sentence = t('gates.share.message', {
      gate: formatGateLabel(t, gate),
      mosque: formatMosqueName(t, gate),
      city: formatCityName(t, gate),
    });
    sharing
      .shareText(`${sentence}\n${link}`)
      .catch(() => showMessage(t('gates.share.failed')));
  }

  return (
    <Screen
      title={t('gates.share.title')}
      footer={
        <AppButton
          icon="share"
          label={t('gates.share.send')}
          onPress={shareMessage}
        />
      }>
      <GateCard gate={gate} />
      <View
        accessible
        role="img"
        accessibilityLabel={t('gates.share.codeLabel')}
        style={styles.quietZone}>
        <QRCode value={link} size={QR_CODE_SIZE_DP} />
      </View>
      <AppText color="textSecondary" isCentered>
        {t('gates.share.explanation')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.text,
  },
});
