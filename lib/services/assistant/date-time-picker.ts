/** The system pickers. Values are epoch milliseconds; a dismissed picker resolves to `null`. */
export interface DateTimePicker {
  /** Returns `initialTimestamp` with the chosen date, which is today or later. */
  pickDate(initialTimestamp: number): Promise<number | null>;
  /** Returns `initialTimestamp` with the chosen hour and minute. */
  pickTime(initialTimestamp: number): Promise<number | null>;
}
