import type {ReactElement} from 'react';
import type {PhonePosition} from '../phonePosition';
import type {WalkDirection} from '../phoneSettings';
import {SelectField, type SelectOptions} from './SelectField';
import type {PhoneProps} from './usePhone';

const POSITION_OPTIONS: SelectOptions<PhonePosition> = [
  ['mk-79', 'Makkah 79, King Fahd'],
  ['mk-1', 'Makkah 1, King Abdul Aziz'],
  ['mk-25', 'Makkah 25, Marwah'],
  ['mk-45', 'Makkah 45, Al-Fath'],
  ['mk-62', 'Makkah 62, Umrah'],
  ['mk-100', 'Makkah 100, expansion'],
  ['kaaba', 'Beside the Kaaba'],
  ['md-1', 'Madinah 1, Al-Salam'],
  ['md-20', 'Madinah 21, King Fahd'],
  ['md-38', 'Madinah 38, Bilal'],
  ['md-301', 'Madinah 301, courtyard'],
  ['outside', 'Outside, 2 km away'],
  ['noFix', 'No fix'],
];
const WALK_OPTIONS: SelectOptions<WalkDirection> = [
  ['none', 'Stand still'],
  ['clockwise', 'Clockwise'],
  ['counterclockwise', 'Counter-clockwise'],
];
const ACCURACY_OPTIONS: SelectOptions<number> = [8, 20, 40, 80, 200].map(
  accuracyM => [accuracyM, `${accuracyM} m`],
);

export function PositionControls({
  settings,
  getControls,
}: PhoneProps): ReactElement {
  return (
    <fieldset>
      <legend>GPS</legend>
      <SelectField
        label="Position"
        options={POSITION_OPTIONS}
        value={settings.position}
        onChange={position => getControls()?.setPosition(position)}
      />
      <SelectField
        label="Walk"
        options={WALK_OPTIONS}
        value={settings.walkDirection}
        onChange={direction => getControls()?.setWalkDirection(direction)}
      />
      <SelectField
        label="Accuracy"
        options={ACCURACY_OPTIONS}
        value={settings.accuracyM}
        onChange={accuracyM => getControls()?.setAccuracy(accuracyM)}
      />
    </fieldset>
  );
}
