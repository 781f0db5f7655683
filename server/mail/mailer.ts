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

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const timeout = API_TIMEOUT_MS.outsideService;
  const transport = createTransport({
    url,
    // Otherwise the password crosses the network in the clear whenever the offer of STARTTLS is missing.
    requireTLS: password !== '' && !THIS_MACHINE.includes(hostname),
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
