/** Returns a version 4 UUID from Math.random: unique, but not usable as a secret. */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const nibble = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
