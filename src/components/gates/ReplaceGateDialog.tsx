import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SaveFlow} from '../../hooks/useSaveFlow';
import {formatGateLabel} from '../../i18n/formatGate';
import {MAX_SAVED_GATE_COUNT} from '../../model/savedGates';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {SavedGateRow} from './SavedGateRow';
import {SaveGateDialog} from './SaveGateDialog';

interface ReplaceGateDialogProps {
  saveFlow: SaveFlow;
}

/**
 * Confirms replacing a free user's gate, or asks a paid user which of ten to
 * replace. After "Keep both", it asks again when the paywall closes.
 */
export function ReplaceGateDialog({
  saveFlow,
}: ReplaceGateDialogProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [hasOpenedPaywall, setHasOpenedPaywall] = useState(false);
  const isPaywallFocused = useNavigationState(
    ({routes, index}) => routes[index].name === 'Paywall',
  );
  const {pendingRequest, listCandidates, confirmSave, cancelSave} = saveFlow;
  if (pendingRequest === null || (hasOpenedPaywall && isPaywallFocused)) {
    return null;
  }

  const candidates = listCandidates(pendingRequest.gate);
  const newGate = formatGateLabel(t, pendingRequest.gate);
  const cancelButton = (
    <AppButton
      variant="secondary"
      label={t('common.cancel')}
      onPress={cancelSave}
    />
  );

  if (candidates.length === 0) {
    return (
      <SaveGateDialog
        title={t('gates.saveNumber', {number: pendingRequest.gate.gateNumber})}
        gate={pendingRequest.gate}
        onSave={() => confirmSave(pendingRequest)}
        onCancel={cancelSave}
      />
    );
  }
  if (candidates.length > 1) {
    return (
      <AppDialog
        title={t('gates.chooseReplacementTitle')}
        message={t('gates.chooseReplacementMessage', {
          limit: MAX_SAVED_GATE_COUNT,
          newGate,
        })}
        onDismiss={cancelSave}>
        {cancelButton}
        {candidates.map(savedGate => (
          <SavedGateRow
            key={savedGate.id}
            savedGate={savedGate}
            onPress={() => confirmSave(pendingRequest, savedGate.id)}
          />
        ))}
      </AppDialog>
    );
  }

  const [oldGate] = candidates;
  return (
    <AppDialog
      title={t('gates.replaceTitle')}
      message={t('gates.replaceMessage', {
        newGate,
        oldGate: formatGateLabel(t, oldGate),
      })}
      onDismiss={cancelSave}>
      <AppButton
        label={t('gates.replace')}
        onPress={() => confirmSave(pendingRequest, oldGate.id)}
      />
      {cancelButton}
      <AppButton
        variant="link"
        icon="star"
        label={t('gates.keepBoth')}
        onPress={() => {
          setHasOpenedPaywall(true);
          navigation.navigate('Paywall');
        }}
      />
    </AppDialog>
  );
}
