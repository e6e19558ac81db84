import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

interface SectionProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Section({ icon: Icon, title, children }: SectionProps) {
  return (
    <section className="section">
      <h2>
        <Icon size={17} aria-hidden />
        {title}
      </h2>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectProps<Value>) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
