export interface TextSharing {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
