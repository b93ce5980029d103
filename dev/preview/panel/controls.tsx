import type {ReactNode} from 'react';

export function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Entry({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}) {
  return (
    <div className="entry">
      <span>
        <b>{title}</b>
        <small>{detail}</small>
      </span>
      {children}
    </div>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({label, value, onChange}: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

type SliderProps = ControlProps<number> & {min: number; max: number; step?: number};

export function Slider({label, onChange, ...range}: SliderProps) {
  return (
    <label>
      {label}
      <input type="range" {...range} onChange={event => onChange(event.target.valueAsNumber)} />
    </label>
  );
}

type ChoiceProps<Value> = ControlProps<Value> & {options: Record<string, NoInfer<Value>>};

export function Choice<Value>({label, value, options, onChange}: ChoiceProps<Value>) {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={names.find(name => JSON.stringify(options[name]) === JSON.stringify(value))}
        onChange={event => onChange(options[event.target.value] as Value)}>
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
