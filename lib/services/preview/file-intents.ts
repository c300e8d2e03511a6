export interface ReceivingApp {
  packageName: string;
  label: string;
}

export interface ShareRecipient {
  packageName: string;
  /** Extras that address a person in that app, such as WhatsApp's `jid`. */
  stringExtras?: Record<string, string>;
}

/** An Android intent that grants read access to `paths`. */
export interface FileIntent {
  /** `view` takes one path. */
  action: 'send' | 'view';
  paths: string[];
  mimeType: string;
  /** Without it, Android shows its chooser. */
  recipient?: ShareRecipient;
}

export interface FileIntents {
  /** Returns the other apps that accept `intent`. */
  listReceivingApps(intent: FileIntent): Promise<ReceivingApp[]>;
  /** Rejects with `no_app_for_file` when `recipient` does not accept `intent`. */
  startIntent(intent: FileIntent): Promise<void>;
}
