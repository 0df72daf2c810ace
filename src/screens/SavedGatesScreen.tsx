import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {EmptyState} from '../components/EmptyState';
import {DeleteGateDialog} from '../components/gates/DeleteGateDialog';
import {SavedGateRow} from '../components/gates/SavedGateRow';
import {IconButton} from '../components/IconButton';
import {Screen} from '../components/layout/Screen';
import {useReturnHome} from '../hooks/useReturnHome';
import {useSavedGates} from '../hooks/useSavedGates';
import {useSavedGateService} from '../hooks/useSavedGateService';
import {useTryWrite} from '../hooks/useTryWrite';
import {formatGateLabel} from '../i18n/formatGate';
import {MAX_SAVED_GATE_COUNT, type SavedGate} from '../model/savedGates';
import {spacing} from '../utils/theme';

export function SavedGatesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const savedGates = useSavedGates();
  const {switchGate} = useSavedGateService();
  const tryWrite = useTryWrite();
  const returnHome = useReturnHome();
  const [gateToDelete, setGateToDelete] = useState<SavedGate | null>(null);

  async function handleSelect(savedGateId: string): Promise<void> {
    if (await tryWrite(switchGate(savedGateId))) {
      returnHome();
    }
  }

  return (
    <Screen
      title={t('gates.savedGatesTitle')}
      footer={
        <AppButton
          icon="add"
          label={t('gates.addGate')}
          onPress={() => navigation.navigate('Scan')}
        />
      }>
      {savedGates.length === 0 ? (
        <EmptyState
          icon="door"
          title={t('gates.emptyTitle')}
          message={t('gates.emptyMessage')}
        />
      ) : (
        <AppText color="textSecondary">
          {t('gates.savedGatesHint', {
            used: savedGates.length,
            limit: MAX_SAVED_GATE_COUNT,
          })}
        </AppText>
      )}
      {savedGates.map(savedGate => (
        <View key={savedGate.id} style={styles.row}>
          <SavedGateRow
            savedGate={savedGate}
            style={styles.gate}
            onPress={() => handleSelect(savedGate.id)}
          />
          <IconButton
            icon="trash"
            color="error"
            accessibilityLabel={t('gates.deleteNamed', {
              name: formatGateLabel(t, savedGate),
            })}
            onPress={() => setGateToDelete(savedGate)}
          />
        </View>
      ))}
      {gateToDelete && (
        <DeleteGateDialog
          savedGate={gateToDelete}
          onClose={() => setGateToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  gate: {flex: 1},
});
