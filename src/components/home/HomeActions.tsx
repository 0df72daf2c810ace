import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LostCardTile} from '../lostCard/LostCardTile';
import {ActionTile} from './ActionTile';

/** Tiles wrap in pairs, so a narrow screen or large text has two rows of two. */
const MIN_PAIR_WIDTH_DP = 160;

interface HomeActionsProps {
  hasGate: boolean;
}

export function HomeActions({hasGate}: HomeActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  // Without a basis, Yoga measures each pair as wide as the whole row.
  const flexBasis = MIN_PAIR_WIDTH_DP * Math.max(1, fontScale);

  return (
    <View style={styles.row}>
      {hasGate && (
        <View style={[styles.pair, {flexBasis}]}>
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
      <View style={[styles.pair, {flexBasis}]}>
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  pair: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 6},
});
