export function useWakePhraseEvents(): void {}
