import type {ReactElement} from 'react';

import type {Mail} from '../../../functions/src/mail/Mailer';
import {Section} from './controls';
import {usePolledAction} from './usePolledAction';

const VISIBLE_MAIL_COUNT = 3;

export function MailSection(): ReactElement {
  const mails = usePolledAction<Mail[]>('getMails') ?? [];
  return (
    <Section title="Mail inbox">
      {mails.length === 0 && <p>Sign-in codes arrive here.</p>}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map((mail, index) => (
        <p key={index} title={mail.text}>
          <strong>{mail.subject}</strong>
          <br />
          {mail.to}
        </p>
      ))}
    </Section>
  );
}
