import type {ReactElement} from 'react';
import type {StoreOutcome} from '../../fakes/createFakeBilling';
import {SelectField, type SelectOptions} from './SelectField';
import type {PhoneProps} from './usePhone';

const NETWORK_OPTIONS: SelectOptions<boolean> = [
  [true, 'Online'],
  [false, 'Offline'],
];
const OUTCOME_OPTIONS: SelectOptions<StoreOutcome> = [
  ['purchased', 'Purchase succeeds'],
  ['cancelled', 'User cancels'],
  ['pending', 'Payment is pending'],
  ['alreadyOwned', 'Already owned'],
  ['unreachable', 'Store is unreachable'],
];

export function NetworkControls({
  settings,
  getControls,
}: PhoneProps): ReactElement {
  return (
    <fieldset>
      <legend>Network and store</legend>
      <SelectField
        label="Network"
        options={NETWORK_OPTIONS}
        value={settings.isOnline}
        onChange={isOnline => getControls()?.setOnline(isOnline)}
      />
      <SelectField
        label="Store outcome"
        options={OUTCOME_OPTIONS}
        value={settings.storeOutcome}
        onChange={outcome => getControls()?.setStoreOutcome(outcome)}
      />
      <button
        disabled={settings.storeOutcome !== 'pending'}
        onClick={() => getControls()?.completePendingPurchase()}>
        Complete payment
      </button>
      <button onClick={() => getControls()?.clearStoreOwnership()}>
        New store account
      </button>
    </fieldset>
  );
}
