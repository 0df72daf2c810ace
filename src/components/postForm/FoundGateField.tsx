import {getDoorway} from '@gate-finder/common/gates';
import {useEffect, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDefaultMosqueId} from '../../hooks/useDefaultMosqueId';
import {useNearestDoorway} from '../../hooks/useNearestDoorway';
import {usePostField} from '../../hooks/usePostField';
import {formatDoorwayLabel} from '../../i18n/formatGate';
import type {FoundFormValues} from '../../model/items/postForms';
import {FormField} from '../FormField';
import {ListRow} from '../ListRow';
import {GateChooser} from '../posts/GateChooser';

interface FoundGateFieldProps {
  isEdit: boolean;
}

/** A new post's gate follows the nearest doorway until the user chooses one. */
export function FoundGateField({isEdit}: FoundGateFieldProps): ReactElement {
  const {t} = useTranslation();
  const {resetField} = useFormContext<FoundFormValues>();
  const {value, errorMessage, setValue} = usePostField('doorwayId');
  const nearestDoorway = useNearestDoorway();
  const defaultMosqueId = useDefaultMosqueId();
  const [isChosen, setIsChosen] = useState(isEdit);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const doorway = value ? getDoorway(value) : undefined;

  useEffect(() => {
    if (nearestDoorway && !isChosen) {
      // As a default value, it does not count as an unsaved change.
      resetField('doorwayId', {defaultValue: nearestDoorway.id});
    }
  }, [isChosen, nearestDoorway, resetField]);

  return (
    <FormField
      label={t('items.form.foundGateLabel')}
      hint={doorway && !isChosen ? t('items.form.nearestGateHint') : undefined}
      errorMessage={errorMessage}>
      <ListRow
        icon="door"
        title={
          doorway ? formatDoorwayLabel(t, doorway) : t('items.form.chooseGate')
        }
        description={doorway && t(`gates.mosque.${doorway.mosqueId}`)}
        onPress={() => setIsChooserOpen(true)}
      />
      {isChooserOpen && (
        <GateChooser
          initialMosqueId={doorway?.mosqueId ?? defaultMosqueId}
          onSelect={(_mosqueId, chosenDoorway) => {
            setIsChosen(true);
            setValue(chosenDoorway?.id ?? null);
          }}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </FormField>
  );
}
