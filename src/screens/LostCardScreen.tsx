import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton} from '../components/AppButton';
import {Banner} from '../components/Banner';
import {IconButton} from '../components/IconButton';
import {LostCardContacts} from '../components/lostCard/LostCardContacts';
import {LostCardGate} from '../components/lostCard/LostCardGate';
import {LostCardLines} from '../components/lostCard/LostCardLines';
import {useActiveGate} from '../hooks/useSavedGates';
import {useWakeLock} from '../hooks/useWakeLock';
import {colors, spacing} from '../utils/theme';

/** The height, at 100 % text, that shows the gate's number below five full-size lines. */
const MIN_FULL_LAYOUT_HEIGHT_DP = 760;

export function LostCardScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const activeGate = useActiveGate();
  useWakeLock();

  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT_DP;
  const gatePanel = activeGate && (
    <LostCardGate gate={activeGate} isCompact={isCompact} />
  );

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <View style={styles.toolbar}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
        <IconButton
          icon="edit"
          accessibilityLabel={t('paid.lostCard.editDetails')}
          onPress={() => navigation.navigate('LostCardForm')}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {isCompact && gatePanel}
        <LostCardLines hasGate={activeGate !== null} isCompact={isCompact} />
        {!isCompact && gatePanel}
        <LostCardContacts />
        {activeGate === null && (
          <Banner
            icon="door"
            title={t('gates.emptyTitle')}
            message={t('paid.lostCard.needsGate')}>
            <AppButton
              icon="list"
              label={t('gates.pickFromList')}
              onPress={() => navigation.navigate('PickGate')}
            />
          </Banner>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.black},
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
