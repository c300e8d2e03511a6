const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Percent-encodes a link parameter. encodeURIComponent throws on half an emoji, which a length limit can leave. */
export function encodeLinkText(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE, ''));
}
