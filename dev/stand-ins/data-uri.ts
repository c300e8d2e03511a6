export function createDataUri(mimeType: string, content: Buffer): string {
  return `data:${mimeType};base64,${content.toString('base64')}`;
}
