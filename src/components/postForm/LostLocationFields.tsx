import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePostField} from '../../hooks/usePostField';
import {formatItemGate} from '../../i18n/formatItem';
import type {LostFormValues} from '../../model/items/postForms';
import {FormField} from '../FormField';
import {MosqueChips} from '../gates/MosqueChips';
import {ListRow} from '../ListRow';
import {GateChooser} from '../posts/GateChooser';

/** The mosque and the optional gate. Changing the mosque clears the gate. */
export function LostLocationFields(): ReactElement {
  const {t} = useTranslation();
  const {value: mosqueId = 'makkah', setValue: setMosqueId} =
    usePostField('mosqueId');
  const {value: doorwayId, setValue: setDoorwayId} = usePostField('doorwayId');
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  function selectMosque(newMosqueId: LostFormValues['mosqueId']): void {
    if (newMosqueId !== mosqueId) {
      setMosqueId(newMosqueId);
      setDoorwayId(null);
    }
  }

  return (
    <>
      <FormField label={t('items.form.mosqueLabel')}>
        <MosqueChips mosqueId={mosqueId} onSelect={selectMosque} />
      </FormField>
      <FormField label={t('items.form.lostGateLabel')}>
        <ListRow
          icon="door"
          title={
            doorwayId
              ? formatItemGate(t, {mosqueId, doorwayId})
              : t('items.form.chooseGate')
          }
          onPress={() => setIsChooserOpen(true)}
        />
      </FormField>
      {isChooserOpen && (
        <GateChooser
          initialMosqueId={mosqueId}
          noGateLabel={t('items.form.noGate')}
          onSelect={(chosenMosqueId, doorway) => {
            setMosqueId(chosenMosqueId);
            setDoorwayId(doorway?.id ?? null);
          }}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
