import type { ReactElement } from 'react';

import { type SimulatorState, simulatorStore, useSimulator } from '../simulator/simulator.store';

interface SimulatorSelectProps<Field extends keyof SimulatorState> {
  label: string;
  field: Field;
  options: [value: SimulatorState[Field], label: string][];
}

export function SimulatorSelect<Field extends keyof SimulatorState>({
  label,
  field,
  options,
}: SimulatorSelectProps<Field>): ReactElement {
  const selectedIndex = useSimulator((state) => options.findIndex(([value]) => value === state[field]));
  return (
    <div className="field">
      <label htmlFor={field}>{label}</label>
      <select
        id={field}
        value={selectedIndex}
        onChange={(event) => simulatorStore.setState({ [field]: options[event.target.selectedIndex][0] })}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

export function SimulatorCheckbox({
  label,
  field,
}: {
  label: string;
  field: 'isAirplaneMode' | 'hasGpsSignal';
}): ReactElement {
  const isChecked = useSimulator((state) => state[field]);
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => simulatorStore.setState({ [field]: !isChecked })}
      />
    </label>
  );
}
