import type { RecognitionRequest, SpeechRecognizer } from '@/lib/services/speech/speech-recognizer';

export interface TextRequest extends Omit<RecognitionRequest, 'onResult'> {
  /** Receives everything that the session has heard so far. */
  onText(text: string): void;
}

export function joinSegments(...segments: string[]): string {
  return segments
    .map((segment) => segment.trim())
    .filter(Boolean)
    .join(' ');
}

/** Runs one session and returns its segments as one text. A last segment without a final result keeps its partial text. */
export async function recognizeText(
  recognizer: SpeechRecognizer,
  { onText, ...request }: TextRequest,
): Promise<string> {
  let finalText = '';
  let text = '';
  await recognizer.recognizeSpeech({
    ...request,
    onResult(result) {
      if (result.text.trim() !== '') text = joinSegments(finalText, result.text);
      if (result.isFinal) finalText = text;
      onText(text);
    },
  });
  return text;
}
