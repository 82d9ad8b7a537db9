import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useFeedback } from '../../hooks';
import { createI18n } from '../../i18n';
import { FeedbackProvider } from './FeedbackProvider';

function TestScreen({ ref }) {
  const feedback = useFeedback();
  useImperativeHandle(ref, () => feedback);
  return <Text>Screen content</Text>;
}

async function renderFeedback() {
  const feedbackRef = createRef();
  await render(
    <I18nextProvider i18n={createI18n()}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <FeedbackProvider>
          <TestScreen ref={feedbackRef} />
        </FeedbackProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return feedbackRef.current;
}

test('accessibility: a message is announced on a phone', async () => {
  const { showMessage } = await renderFeedback();
  await act(() => showMessage('Draft saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Draft saved');
});

test("accessibility: a dialog hides the screen from a phone's screen reader", async () => {
  const { showError } = await renderFeedback();
  expect(screen.queryByText('Screen content')).not.toBeNull();
  await act(() => showError(new Error('write failed')));
  expect(screen.queryByText('That did not work')).not.toBeNull();
  expect(screen.queryByText('Screen content')).toBeNull();
});
