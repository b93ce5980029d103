export interface SystemLinks {
  /** Opens a `tel:`, `sms:` or `mailto:` link; false when no app takes it. */
  open(url: string): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
