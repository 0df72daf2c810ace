import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenPaidScreen} from '../../hooks/useOpenPaidScreen';
import {ActionTile} from '../home/ActionTile';

export function LostCardTile(): ReactElement {
  const {t} = useTranslation();
  const openPaidScreen = useOpenPaidScreen();
  return (
    <ActionTile
      icon="lostCard"
      label={t('paid.lostCard.tile')}
      onPress={() => openPaidScreen('LostCard')}
    />
  );
}
