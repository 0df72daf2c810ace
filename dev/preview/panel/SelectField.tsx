import type {ReactElement} from 'react';

export type SelectOptions<Value> = [value: Value, label: string][];

interface SelectFieldProps<Value> {
  label: string;
  options: SelectOptions<Value>;
  /** Shown as "Custom" when it is not among `options`. */
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const selectedIndex = options.findIndex(([option]) => option === value);

  return (
    <label>
      {label}
      <select
        value={selectedIndex}
        onChange={event => onChange(options[Number(event.target.value)][0])}>
        {selectedIndex === -1 && <option value={-1}>Custom</option>}
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
