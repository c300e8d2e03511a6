export const WIDGET_NAMES = ['AskWidget', 'StorageWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type TileRequestResult = 'added' | 'declined' | 'unsupported';

/** The ways into the app that Android and the launcher hold. */
export interface SystemShortcuts {
  isDefaultAssistant(): Promise<boolean>;
  /** The outcome is read with isDefaultAssistant when the app resumes. */
  openDefaultAppsSetting(): Promise<void>;
  /** Shows the launcher's prompt. Resolves to `false` when the launcher has none. */
  requestPinWidget(widgetName: WidgetName): Promise<boolean>;
  /** Shows the system's prompt, which exists from Android 13. */
  requestAddTile(): Promise<TileRequestResult>;
}
