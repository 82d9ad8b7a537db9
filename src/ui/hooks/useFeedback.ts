import { createContext } from 'react';
import type { ProgressReporter } from '../../core/lib';
import type { IconName } from '../theme';
import { useRequiredContext } from './useRequiredContext';

/** Something that the trader can do. A promise from `onPress` blocks repeats, and its rejection is shown. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
  isSelected?: boolean;
}

/** A list in which `condition && item` leaves the item out. */
export type OptionalList<Item> = readonly (Item | false | null | undefined)[];

export interface Question<Value> {
  title: string;
  message: string;
  choices: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface Confirmation extends Omit<Question<never>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ActionMenu {
  title: string;
  actions: OptionalList<Action>;
}

export interface Feedback {
  /** Shows a snackbar. */
  showMessage: (text: string) => void;
  showError: (error: unknown) => void;
  showActions: (menu: ActionMenu) => void;
  /** Resolves to the chosen value, or to undefined when dismissed. */
  askQuestion: <const Value>(question: Question<Value>) => Promise<Value | undefined>;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  /** Paints a progress dialog, then runs `task`. Cancel makes its next `reportProgress` reject. */
  runWithProgress: <Result>(
    title: string,
    task: (reportProgress: ProgressReporter) => Promise<Result>,
  ) => Promise<Result>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** The snackbar's text, which the focused screen shows above its own footer. */
export const MessageContext = createContext<string | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

export function compactList<Item>(items: OptionalList<Item> = []): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
