export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface Mailer {
  /** Rejects unless the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}
