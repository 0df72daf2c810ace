import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../AppButton';
import {Card, cardStyles} from '../Card';
import {EmptyState} from '../EmptyState';

export function NoGateCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={cardStyles.hero}>
      <EmptyState
        icon="door"
        title={t('gates.emptyTitle')}
        message={t('gates.emptyMessage')}>
        <AppButton
          icon="scan"
          label={t('gates.scanAction')}
          onPress={() => navigation.navigate('Scan')}
        />
        <AppButton
          variant="secondary"
          icon="list"
          label={t('gates.pickAction')}
          onPress={() => navigation.navigate('PickGate')}
        />
      </EmptyState>
    </Card>
  );
}
