import { createEmitter, type Unsubscribe } from '@/lib/emitter';

/** A screen that Android or another app would draw over Almari. */
export interface SystemDialog {
  title: string;
  message: string;
  choices: string[];
}

type DialogHandler = (dialog: SystemDialog) => Promise<string>;

/** Stands in for system settings, permission prompts and other apps. Without a handler, the first choice is taken. */
export class SystemUi {
  readonly shownDialogs: SystemDialog[] = [];
  isAppInForeground = true;
  private readonly foregroundChanges = createEmitter<boolean>();
  private dialogHandler: DialogHandler = async (dialog) => dialog.choices[0];

  setDialogHandler(dialogHandler: DialogHandler): void {
    this.dialogHandler = dialogHandler;
  }

  requestChoice(dialog: SystemDialog): Promise<string> {
    this.shownDialogs.push(dialog);
    return this.dialogHandler(dialog);
  }

  /** Shows an activity of another app: Almari leaves the foreground, and returns after `onChoice` has run. */
  async showActivity(dialog: SystemDialog, onChoice?: (choice: string) => void): Promise<void> {
    this.setAppInForeground(false);
    const choice = await this.requestChoice(dialog);
    onChoice?.(choice);
    this.setAppInForeground(true);
  }

  setAppInForeground(isAppInForeground: boolean): void {
    this.isAppInForeground = isAppInForeground;
    this.foregroundChanges.emit(isAppInForeground);
  }

  subscribeToForegroundChanges(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }
}
