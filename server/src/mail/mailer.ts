export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The same on every attempt, so that a mailbox can drop a repeat. */
  messageId?: string;
  calendar?: {method: string; content: string};
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(mail: Mail): Promise<void>;
}
