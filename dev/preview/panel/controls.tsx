import type { ReactNode } from 'react';
import { Glyph, type GlyphName } from '../Glyph';

interface PanelSectionProps {
  title: string;
  icon: GlyphName;
  children: ReactNode;
}

export function PanelSection({ title, icon, children }: PanelSectionProps) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>
        <Glyph name={icon} />
        {title}
      </h2>
      {children}
    </section>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  value: Value;
  options: [value: NoInfer<Value>, label: string][];
  onChange: (value: Value) => void;
}

export function ChoiceRow<const Value>({ label, value, options, onChange }: ChoiceRowProps<Value>) {
  return (
    <div className="choice-row" role="group" aria-label={label}>
      <small>{label}</small>
      <div>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
