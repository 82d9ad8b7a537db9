import type { ReactNode } from 'react';
import './shell.css';
import { useSharedState } from './state';
import { currentSystemDialog } from './SystemDialog';

/** Frames the app beside the panel's `sections`. Only CSS reacts to the window's size, so nothing remounts. */
export function DevShell({ sections, children }: { sections: ReactNode; children: ReactNode }): ReactNode {
  const systemDialog = useSharedState(currentSystemDialog);
  return (
    <div className="dev-shell">
      <main className="dev-phone">
        <div className="dev-app" inert={Boolean(systemDialog)}>
          {children}
        </div>
        {systemDialog}
      </main>
      <aside aria-label="Simulated phone" className="dev-panel dev-ui">
        <div>
          <h2>Simulated phone</h2>
          <p className="dev-hint">
            Stand-ins for what a browser lacks. Sharing downloads the file, and pickers open the file dialog.
          </p>
        </div>
        {sections}
      </aside>
    </div>
  );
}
