import {type ReactElement, useState} from 'react';
import {SelectField, type SelectOptions} from './SelectField';
import type {PhoneProps} from './usePhone';

const APP_STATE_OPTIONS: SelectOptions<boolean> = [
  [true, 'Foreground'],
  [false, 'Background'],
];

export function AppControls({
  settings,
  getControls,
  restartApp,
}: PhoneProps): ReactElement {
  const [link, setLink] = useState('gatefinder://gate/makkah/62');

  function reinstallApp(): void {
    getControls()?.scheduleReinstall();
    restartApp();
  }

  return (
    <fieldset>
      <legend>App</legend>
      <SelectField
        label="State"
        options={APP_STATE_OPTIONS}
        value={settings.isForeground}
        onChange={isForeground => getControls()?.setForeground(isForeground)}
      />
      <label>
        Link
        <input value={link} onChange={event => setLink(event.target.value)} />
      </label>
      <button onClick={() => getControls()?.openLink(link)}>Open link</button>
      <button onClick={() => getControls()?.runBackgroundTask()}>
        Run background fetch
      </button>
      <button onClick={restartApp}>Restart</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </fieldset>
  );
}
