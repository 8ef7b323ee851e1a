import { type ReactNode, useId } from 'react';
import { create } from 'zustand';

/** The panel is disabled while an action runs, so that actions never interleave. */
export const usePanelBusy = create(() => false);

function runPanelAction(action: () => unknown): void {
  usePanelBusy.setState(true);
  Promise.resolve(action())
    .catch((error) => console.error('Simulator action failed', error))
    .finally(() => usePanelBusy.setState(false));
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset disabled={usePanelBusy()}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function ActionButton({ label, action }: { label: string; action(): unknown }) {
  return <button onClick={() => runPanelAction(action)}>{label}</button>;
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={({ target }) => runPanelAction(() => onChange(target.checked))}
      />
    </label>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<Value, string>;
  onChange(value: Value): unknown;
}

export function Choice<Value extends string>({
  label,
  value,
  labelsByValue,
  onChange,
}: ChoiceProps<Value>) {
  const selectId = useId();
  return (
    <div className="row">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={value}
        onChange={({ target }) => runPanelAction(() => onChange(target.value as Value))}
      >
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
