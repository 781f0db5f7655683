import { createTransport } from 'nodemailer';
import { API_TIMEOUT_MS } from '@/constants/api';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const timeout = API_TIMEOUT_MS.outsideService;
  const transport = createTransport({
    url,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return {
    async send({ to, subject, text }) {
      // As an object the recipient is one address. As a string it would be parsed as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
