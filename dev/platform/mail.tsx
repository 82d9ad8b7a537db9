import type { ReactNode } from 'react';
import type { Mail, MailMessage, MailOutcome } from '../../src/platform';
import { PanelSection, SettingSwitch } from '../shell/PanelSection';
import { createDeviceSetting, createSharedState, useSharedState } from '../shell/state';
import { SystemDialog, presentSystemDialog } from '../shell/SystemDialog';

const mailAvailability = createDeviceSetting('mailAvailability');
const outbox = createSharedState<MailMessage[]>([]);

export function createBrowserMail(): Mail {
  return {
    isAvailable: () => Promise.resolve(mailAvailability.getValue()),
    async composeMail(message) {
      const outcome = await presentSystemDialog<MailOutcome>((close) => (
        <SystemDialog
          title="New message"
          onCancel={() => close('cancelled')}
          action={{ label: 'Send', onClick: () => close('handedOver') }}
        >
          <MailFields {...message} />
          <p className="dev-hint">This stands in for the phone’s mail app. Nothing leaves this browser.</p>
        </SystemDialog>
      ));
      if (outcome === 'handedOver') outbox.setValue([message, ...outbox.getValue()]);
      return outcome;
    },
  };
}

export function MailSection(): ReactNode {
  const messages = useSharedState(outbox);
  return (
    <PanelSection title="Mail">
      <SettingSwitch label="Mail app installed" setting={mailAvailability} />
      {messages.length === 0 && <p className="dev-hint">Mail that you send from the app appears here.</p>}
      {messages.map((message, messageIndex) => (
        <article key={messageIndex} className="dev-item">
          <MailFields {...message} />
        </article>
      ))}
    </PanelSection>
  );
}

function MailFields({ recipient, subject, body, attachment }: MailMessage): ReactNode {
  return (
    <dl className="dev-fields">
      <dt>To</dt>
      <dd>{recipient}</dd>
      <dt>Subject</dt>
      <dd dir="auto">{subject}</dd>
      <dt>Message</dt>
      <dd dir="auto">{body}</dd>
      <dt>Attachment</dt>
      <dd>
        <a href={attachment.uri} download={attachment.name}>
          {attachment.name}
        </a>
        <span className="dev-hint">{Math.ceil(attachment.byteCount / 1000)} kB</span>
      </dd>
    </dl>
  );
}
