import { toInstant, type Instant } from '@moonwren/core';
import type { Mailer, MailMessage } from '@moonwren/server';

const SIGN_IN_CODE = /\b\d{6}\b/;

export interface MailboxMessage extends MailMessage {
  sentAt: Instant;
  code?: string;
}

export interface Mailbox extends Mailer {
  /** Oldest first. */
  listMessages(): MailboxMessage[];
  getLatestCode(email: string): string | undefined;
  subscribe(listener: (message: MailboxMessage) => void): () => void;
}

export function createMailbox(): Mailbox {
  const messages: MailboxMessage[] = [];
  const listeners = new Set<(message: MailboxMessage) => void>();
  return {
    async sendMail(mail) {
      const message = {
        ...mail,
        sentAt: toInstant(Date.now()),
        code: SIGN_IN_CODE.exec(mail.text)?.[0],
      };
      messages.push(message);
      listeners.forEach((listener) => listener(message));
    },
    listMessages: () => [...messages],
    getLatestCode: (email) =>
      messages.findLast(({ to }) => to === email.trim().toLowerCase())?.code,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
