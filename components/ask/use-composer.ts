import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useVoiceInput } from '@/components/voice/use-voice-input';
import { useRunAction } from '@/hooks/use-run-action';
import { useSubmitRequest, type RequestInput, type ShownResult } from '@/hooks/use-submit-request';

import type { ComposerProps } from './composer';

export interface ComposerController {
  composerProps: Omit<ComposerProps, 'placeholder'>;
  /** Puts `text` into the box as a new request, not a follow-up, and focuses it. */
  editRequest(text: string): void;
  /** Submits a suggestion or a history entry and leaves the box as it is. */
  submitRequest(input: RequestInput): void;
  startListening(): void;
}

/** With `shownResult`, what the user enters can be a follow-up to that result. */
export function useComposer(shownResult?: ShownResult): ComposerController {
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState({ text: '', isNewRequest: false });
  const { isSubmitting, submitRequest } = useSubmitRequest();
  const listenForText = useVoiceInput();
  const runAction = useRunAction();

  function submitDraft(): void {
    const text = draft.text.trim();
    if (text === '' || isSubmitting) return;
    Keyboard.dismiss();
    submitRequest(
      { text, shownResult: draft.isNewRequest ? undefined : shownResult },
      { onSuccess: () => setDraft({ text: '', isNewRequest: false }) },
    );
  }

  function editRequest(text: string): void {
    setDraft({ text, isNewRequest: true });
    inputRef.current?.focus();
  }

  function startListening(): void {
    runAction(async () => {
      const text = await listenForText();
      if (text) submitRequest({ text, viaVoice: true, shownResult });
    });
  }

  return {
    composerProps: {
      inputRef,
      isSubmitting,
      text: draft.text,
      onChangeText: (text) => setDraft({ text, isNewRequest: draft.isNewRequest && text !== '' }),
      onSubmit: submitDraft,
      onSpeak: startListening,
    },
    editRequest,
    submitRequest,
    startListening,
  };
}
