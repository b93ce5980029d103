export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The same on every attempt, so that a mailbox can drop a repeat. */
  messageId?: string;
  calendar?: {method: string; content: string};
}

/** The mail server reported that the mailbox or the domain of `Mail.to` does not exist. */
export class UnknownRecipientError extends Error {}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. May reject with `UnknownRecipientError`. */
  send(mail: Mail): Promise<void>;
}
