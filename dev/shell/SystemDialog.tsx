import { type ReactNode, useEffect, useRef } from 'react';
import { AppError } from '../../src/core/lib';
import { createSharedState } from './state';

export const currentSystemDialog = createSharedState<ReactNode>(null);

/** Covers the app with a dialog until it calls `close`. Throws `cancelled` while another one is open. */
export async function presentSystemDialog<Result>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  if (currentSystemDialog.getValue()) throw new AppError('cancelled', {});
  const result = await new Promise<Result>((resolve) => currentSystemDialog.setValue(renderDialog(resolve)));
  currentSystemDialog.setValue(null);
  return result;
}

interface SystemDialogProps {
  title: string;
  onCancel: () => void;
  action?: { label: string; onClick: () => void };
  children: ReactNode;
}

export function SystemDialog({ title, onCancel, action, children }: SystemDialogProps): ReactNode {
  const dialogRef = useRef<HTMLDivElement>(null);
  useEffect(() => dialogRef.current?.focus(), []);
  return (
    <div className="dev-backdrop dev-ui">
      <div
        ref={dialogRef}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        className="dev-dialog"
        onKeyDown={({ key }) => key === 'Escape' && onCancel()}
      >
        <div className="dev-dialog-bar">
          <button onClick={onCancel}>Cancel</button>
          <h2>{title}</h2>
          {action && <button onClick={action.onClick}>{action.label}</button>}
        </div>
        <div className="dev-dialog-content">{children}</div>
      </div>
    </div>
  );
}
