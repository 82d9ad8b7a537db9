import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { isAppError } from '../../../core/lib';
import { type ActionMenu, type Feedback, FeedbackContext, MessageContext, type Question } from '../../hooks';
import { translateError } from '../../i18n';
import { ActionSheet } from './ActionSheet';
import { DialogHost } from './DialogHost';
import { ProgressDialog, type ProgressDialogProps } from './ProgressDialog';
import { QuestionDialog, type QuestionDialogProps } from './QuestionDialog';
import { runWithProgress } from './run-with-progress';

const MESSAGE_DURATION_MS = 3_500;

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // An object, so that repeating a text restarts its timer.
  const [message, setMessage] = useState<{ text: string } | null>(null);
  const [menu, setMenu] = useState<ActionMenu | null>(null);
  const [progress, setProgress] = useState<ProgressDialogProps | null>(null);
  const [[currentQuestion], setQuestionQueue] = useState<QuestionDialogProps[]>([]);

  useEffect(() => {
    if (!message) return;
    // iOS has no live regions. A browser ignores this call and announces the snackbar by its role.
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const feedback = useMemo((): Feedback => {
    function askQuestion<Value>(question: Question<Value>): Promise<Value | undefined> {
      return new Promise((resolve) => {
        const entry: QuestionDialogProps = {
          ...question,
          onAnswer(value) {
            setQuestionQueue((queue) => queue.filter((other) => other !== entry));
            resolve(value as Value | undefined);
          },
        };
        setQuestionQueue((queue) => [...queue, entry]);
      });
    }

    return {
      askQuestion,
      async confirmAction({ confirmLabel, isDestructive, ...question }) {
        return (
          (await askQuestion({
            ...question,
            choices: [{ label: confirmLabel, value: true, isDestructive }],
          })) ?? false
        );
      },
      showMessage: (text) => setMessage({ text }),
      showError(error) {
        if (isAppError(error, 'cancelled')) return;
        void askQuestion({ title: t('common.actionFailed'), message: translateError(t, error), choices: [] });
      },
      showActions: setMenu,
      runWithProgress: (title, task) => runWithProgress(title, task, setProgress),
    };
  }, [t]);

  return (
    <FeedbackContext value={feedback}>
      <DialogHost>
        <MessageContext value={message?.text ?? null}>{children}</MessageContext>
        {menu && <ActionSheet {...menu} onClose={() => setMenu(null)} />}
        {progress && <ProgressDialog {...progress} />}
        {currentQuestion && <QuestionDialog {...currentQuestion} />}
      </DialogHost>
    </FeedbackContext>
  );
}
