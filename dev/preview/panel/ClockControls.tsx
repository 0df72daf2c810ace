import {type ReactElement, useEffect, useState} from 'react';
import {formatDateTimeInput} from '../dateTimeInput';
import type {PhoneProps} from './usePhone';

const MINUTE_MS = 60_000;
const CLOCK_STEPS = [
  {label: '+10 min', durationMs: 10 * MINUTE_MS},
  {label: '+1 hour', durationMs: 60 * MINUTE_MS},
  {label: '+1 day', durationMs: 24 * 60 * MINUTE_MS},
];

export function ClockControls({
  settings,
  getControls,
}: PhoneProps): ReactElement {
  const [realNowMs, setRealNowMs] = useState(Date.now);
  const [inputValue, setInputValue] = useState(formatDateTimeInput(realNowMs));

  useEffect(() => {
    const timer = setInterval(() => setRealNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>
        Clock: {new Date(realNowMs + settings.clockOffsetMs).toLocaleString()}
      </legend>
      <label>
        New time
        <input
          type="datetime-local"
          value={inputValue}
          onChange={event => setInputValue(event.target.value)}
        />
      </label>
      <button
        disabled={inputValue === ''}
        onClick={() => getControls()?.setClock(Date.parse(inputValue))}>
        Set clock
      </button>
      <button onClick={() => getControls()?.setClock(Date.now())}>
        Real time
      </button>
      {CLOCK_STEPS.map(({label, durationMs}) => (
        <button
          key={label}
          onClick={() => getControls()?.advanceClock(durationMs)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
