import { SECOND_MS } from '@moonwren/core';
import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      // nodemailer's timeouts apply to each step; this one bounds the whole exchange.
      await withTimeout(() => transport.sendMail({ ...message, from }), SEND_TIMEOUT_MS);
    },
  };
}
