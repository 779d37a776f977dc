import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {LOOPBACK_HOST} from '../environment';
import {addMail} from './mailbox';

export function startSmtpServer(port: number): void {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const {subject = '', text = ''} = await simpleParser(stream);
      const to = session.envelope.rcptTo[0].address;
      addMail({to, subject, text});
      console.log(`Mail to ${to}: ${subject}`);
      acknowledge();
    },
  });
  server.listen(port, LOOPBACK_HOST);
}
