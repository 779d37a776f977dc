import type {Mail} from '../../functions/src/mail/Mailer';

const MAX_MAIL_COUNT = 50;

let mails: Mail[] = [];

export function addMail(mail: Mail): void {
  mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
}

/** Newest first. */
export function listMails(): Mail[] {
  return mails;
}
