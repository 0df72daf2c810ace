import {type ReactElement, useState} from 'react';
import {DEFAULT_PHONE_ID} from '../phoneSettings';
import {AppControls} from './AppControls';
import {CameraControls} from './CameraControls';
import {ClockControls} from './ClockControls';
import {NetworkControls} from './NetworkControls';
import {PermissionControls} from './PermissionControls';
import {PositionControls} from './PositionControls';
import {SelectField, type SelectOptions} from './SelectField';
import {getFrameId, usePhone} from './usePhone';

const USER_OPTIONS: SelectOptions<string> = [
  [DEFAULT_PHONE_ID, 'First user'],
  ['2', 'Second user'],
];
const SIZE_OPTIONS: SelectOptions<{width: number; height: number}> = [
  [{width: 390, height: 844}, '390 × 844'],
  [{width: 320, height: 568}, '320 × 568'],
];
const FONT_SCALE_OPTIONS: SelectOptions<number> = [
  [1, '100 %'],
  [1.5, '150 %'],
  [2, '200 %'],
];

export function PreviewPage(): ReactElement {
  const [phoneIds, setPhoneIds] = useState([DEFAULT_PHONE_ID]);
  const [selectedPhoneId, setSelectedPhoneId] = useState(DEFAULT_PHONE_ID);
  const [size, setSize] = useState(SIZE_OPTIONS[0][0]);
  const phone = usePhone(selectedPhoneId);

  function selectPhone(phoneId: string): void {
    setPhoneIds([...new Set([...phoneIds, phoneId])]);
    setSelectedPhoneId(phoneId);
  }

  function changeFontScale(fontScale: number): void {
    phone.getControls()?.scheduleFontScale(fontScale);
    phone.restartApp();
  }

  return (
    <main>
      {phoneIds.map(phoneId => (
        <iframe
          key={phoneId}
          id={getFrameId(phoneId)}
          title={`Phone ${phoneId}`}
          src={`/phone.html?phone=${phoneId}`}
          className={phoneId === selectedPhoneId ? 'selected' : undefined}
          {...size}
        />
      ))}
      <aside>
        <h1>Pilgrim Gate Finder preview</h1>
        <fieldset>
          <legend>Phone</legend>
          <SelectField
            label="User"
            options={USER_OPTIONS}
            value={selectedPhoneId}
            onChange={selectPhone}
          />
          <SelectField
            label="Screen size"
            options={SIZE_OPTIONS}
            value={size}
            onChange={setSize}
          />
          <SelectField
            label="Text size"
            options={FONT_SCALE_OPTIONS}
            value={phone.settings.fontScale}
            onChange={changeFontScale}
          />
        </fieldset>
        <PositionControls {...phone} />
        <CameraControls {...phone} />
        <PermissionControls {...phone} />
        <NetworkControls {...phone} />
        <ClockControls {...phone} />
        <AppControls {...phone} />
      </aside>
    </main>
  );
}
