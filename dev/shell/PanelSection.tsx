import type { ReactNode } from 'react';
import { type SharedState, useSharedState } from './state';

/** A card of the panel. Its plain buttons, inputs and `dev-row` or `dev-hint` elements are styled by shell.css. */
export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title} className="dev-section">
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function SettingSwitch({
  label,
  setting,
}: {
  label: string;
  setting: SharedState<boolean>;
}): ReactNode {
  return (
    <label className="dev-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={useSharedState(setting)}
        onChange={({ target }) => setting.setValue(target.checked)}
      />
    </label>
  );
}
