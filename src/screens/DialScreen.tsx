import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../components/AppButton';
import {Card, cardStyles} from '../components/Card';
import {GateSummary} from '../components/gates/GateSummary';
import {GuidanceCard} from '../components/guidance/GuidanceCard';
import {Screen} from '../components/layout/Screen';
import {formatMosqueName} from '../i18n/formatGate';
import type {Gate} from '../model/gate';

type DialScreenProps = StaticScreenProps<{gate: Gate}>;

/** Guidance to any gate. It never changes the saved gates. */
export function DialScreen({route}: DialScreenProps): ReactElement {
  const {gate} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('gates.dialTitle')}>
      <Card style={cardStyles.hero}>
        <View accessible>
          <GateSummary gate={gate} caption={formatMosqueName(t, gate)} />
        </View>
        <GuidanceCard key={gate.doorwayId} gate={gate} />
      </Card>
      <AppButton
        variant="secondary"
        icon="locate"
        label={t('gates.manualPosition.title')}
        onPress={() => navigation.navigate('ManualPosition')}
      />
    </Screen>
  );
}
