export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the message is accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}
