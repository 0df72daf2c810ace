import type {ReactElement} from 'react';
import type {PermissionName, PermissionStatus} from '../../../src/types/device';
import {SelectField, type SelectOptions} from './SelectField';
import type {PhoneProps} from './usePhone';

const STATUS_OPTIONS: SelectOptions<PermissionStatus> = [
  ['granted', 'Granted'],
  ['requestable', 'Not asked yet'],
  ['blocked', 'Blocked'],
  ['unavailable', 'Unavailable'],
];
const ANSWER_OPTIONS: SelectOptions<PermissionStatus> = [
  ['granted', 'Allow'],
  ['requestable', 'Deny once'],
  ['blocked', 'Deny always'],
];
const PERMISSION_FIELDS: {
  name: PermissionName;
  label: string;
  options: SelectOptions<PermissionStatus>;
}[] = [
  {
    name: 'location',
    label: 'Location',
    options: [...STATUS_OPTIONS, ['approximate', 'Approximate only']],
  },
  {name: 'camera', label: 'Camera', options: STATUS_OPTIONS},
  {name: 'notifications', label: 'Notifications', options: STATUS_OPTIONS},
  {name: 'exactAlarms', label: 'Exact alarms', options: STATUS_OPTIONS},
];

export function PermissionControls({
  settings,
  getControls,
}: PhoneProps): ReactElement {
  return (
    <fieldset>
      <legend>Permissions</legend>
      {PERMISSION_FIELDS.map(({name, label, options}) => (
        <SelectField
          key={name}
          label={label}
          options={options}
          value={settings.permissions[name]}
          onChange={status => getControls()?.setPermission(name, status)}
        />
      ))}
      <SelectField
        label="When asked"
        options={ANSWER_OPTIONS}
        value={settings.promptAnswer}
        onChange={status => getControls()?.setPromptAnswer(status)}
      />
    </fieldset>
  );
}
