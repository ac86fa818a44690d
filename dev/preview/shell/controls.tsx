import './controls.css';

import type { ReactNode } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  labelByValue: Record<Value, string>;
  onChange(value: Value): void;
}

function getOptions<Value extends string>(labelByValue: Record<Value, string>): [Value, string][] {
  return Object.entries(labelByValue) as [Value, string][];
}

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <div className="control" role="radiogroup" aria-label={props.label}>
      {props.label}
      <div className="segments">
        {getOptions(props.labelByValue).map(([value, label]) => (
          <label key={value}>
            <input
              type="radio"
              name={props.label}
              checked={value === props.value}
              onChange={() => props.onChange(value)}
            />
            {label}
          </label>
        ))}
      </div>
    </div>
  );
}

export function SelectControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <label className="control">
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {getOptions(props.labelByValue).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchControl({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
