import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveFlow} from '../../hooks/useSaveFlow';
import {formatGateLabel} from '../../i18n/formatGate';
import type {Gate} from '../../model/gate';
import type {SaveRequest} from '../../services/savedGates/savedGateService';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';
import {ReplaceGateDialog} from '../gates/ReplaceGateDialog';

interface SaveConfirmationProps {
  gate: Gate;
}

/** Names the gate that a free user would lose, so one tap confirms both. */
export function SaveConfirmation({gate}: SaveConfirmationProps): ReactElement {
  const {t} = useTranslation();
  const saveFlow = useSaveFlow();
  const request: SaveRequest = {gate, method: 'scan'};
  const candidates = saveFlow.listCandidates(gate);
  const oldGate = candidates.length === 1 ? candidates[0] : null;

  return (
    <>
      {oldGate && (
        <Banner
          tone="warning"
          title={t('gates.replaceTitle')}
          message={t('gates.replaceMessage', {
            newGate: formatGateLabel(t, gate),
            oldGate: formatGateLabel(t, oldGate),
          })}
        />
      )}
      <AppButton
        icon="check"
        label={t('common.confirm')}
        onPress={() =>
          oldGate
            ? saveFlow.confirmSave(request, oldGate.id)
            : saveFlow.requestSave(request)
        }
      />
      <ReplaceGateDialog saveFlow={saveFlow} />
    </>
  );
}
