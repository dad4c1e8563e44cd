import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

interface Mail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

/** The file in which the SMTP sink on `smtpPort` keeps its mail, one JSON object per line. */
function getMailboxPath(smtpPort: string): string {
  return path.join(os.tmpdir(), `dulang-mail-${smtpPort}.jsonl`);
}

export function clearMailbox(smtpPort: string): void {
  fs.writeFileSync(getMailboxPath(smtpPort), '', { mode: 0o600 });
}

export function appendMail(smtpPort: string, mail: Mail): void {
  fs.appendFileSync(getMailboxPath(smtpPort), `${JSON.stringify(mail)}\n`);
}

/** Returns the mail for `recipient`, oldest first. */
export function readMailbox(smtpPort: string, recipient: string): Mail[] {
  // The last element is empty, or a line that is still being written.
  const lines = fs.readFileSync(getMailboxPath(smtpPort), 'utf8').split('\n').slice(0, -1);
  return lines.map((line): Mail => JSON.parse(line)).filter((mail) => mail.recipient === recipient);
}
