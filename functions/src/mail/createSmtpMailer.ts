import type {Mailer} from './Mailer';

interface SmtpSettings {
  url: string;
  from: string;
}

export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({to, subject, text}) {
      const {url, from} = getSettings();
      const {createTransport} = await import('nodemailer');
      // As an object, `to` is one address and is never parsed as a list.
      await createTransport(url).sendMail({
        from,
        to: {name: '', address: to},
        subject,
        text,
      });
    },
  };
}
