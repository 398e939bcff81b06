import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
