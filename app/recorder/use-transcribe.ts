import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { usePrepareSpeech } from '@/components/voice/use-prepare-speech';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useRunAction } from '@/hooks/use-run-action';
import { getBaseName } from '@/lib/files/paths';
import { TRANSCRIPT_LANGUAGES, type Recording } from '@/lib/recorder/recordings';

/** Returns a function that asks for the language, offers its pack when that is missing, and transcribes. */
export function useTranscribe(): (recording: Recording) => void {
  const { t } = useTranslation('recorder');
  const { transcriber } = useRuntime().recorder;
  const { chooseOption } = usePrompts();
  const prepareSpeech = usePrepareSpeech();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();

  async function transcribeRecording(recording: Recording): Promise<void> {
    const language = await chooseOption({
      title: t('languageTitle'),
      subtitle: t('languageHint'),
      options: TRANSCRIPT_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    });
    const locale = language && (await prepareSpeech(language, 'common:notNow'));
    if (!language || !locale) return;
    const textPath = await transcriber.transcribeRecording(recording, language, locale);
    showSnackbar({ text: t('transcriptSaved', { name: getBaseName(textPath) }) });
  }

  return (recording) => runAction(() => transcribeRecording(recording));
}
