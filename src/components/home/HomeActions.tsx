import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LostCardTile} from '../lostCard/LostCardTile';
import {ActionTile} from './ActionTile';

interface HomeActionsProps {
  hasGate: boolean;
}

export function HomeActions({hasGate}: HomeActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {hasGate && (
        <View style={[styles.row, styles.pair]}>
          <ActionTile
            icon="scan"
            label={t('gates.saveGate')}
            isPrimary
            onPress={() => navigation.navigate('Scan')}
          />
          <ActionTile
            icon="locate"
            label={t('gates.manualPosition.title')}
            onPress={() => navigation.navigate('ManualPosition')}
          />
        </View>
      )}
      <View style={[styles.row, styles.pair]}>
        <LostCardTile />
        <ActionTile
          icon="help"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
    </View>
  );
}

// Tiles wrap in pairs, so a narrow screen has two rows of two.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  pair: {flexGrow: 1, maxWidth: '100%'},
});
