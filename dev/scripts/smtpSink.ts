// Accepts the API's mail on loopback, prints one line for each, and keeps it for the tests.
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import { appendMail, clearMailbox } from './mailbox';
import { readSettings } from './settings';

const { SMTP_PORT } = readSettings();

async function receiveMail(
  stream: SMTPServerDataStream,
  session: SMTPServerSession
): Promise<void> {
  const { subject = '', text = '', html } = await simpleParser(stream);
  for (const { address } of session.envelope.rcptTo) {
    appendMail(SMTP_PORT, { recipient: address, subject, text, html: html || '' });
    // A sign-in code is part of the subject.
    console.log(`Mail to ${address}: ${subject}`);
  }
}

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, session, callback) => {
    receiveMail(stream, session).then(() => callback(), callback);
  },
});
// A client that drops its connection must not stop the sink.
server.on('error', (error) => console.error(`SMTP sink on port ${SMTP_PORT}: ${error.message}`));
server.listen(Number(SMTP_PORT), '127.0.0.1', () => clearMailbox(SMTP_PORT));
