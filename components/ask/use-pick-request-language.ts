import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { KEYWORD_LANGUAGES, LANGUAGE_NAMES, REQUEST_LANGUAGES } from '@/constants/languages';
import { useRequestLanguage } from '@/hooks/use-locale';
import { useUpdateSettings } from '@/hooks/use-settings';

/** Returns a function that opens the picker for the language of voice input and example requests. */
export function usePickRequestLanguage(): () => Promise<void> {
  const { t } = useTranslation('ask');
  const { chooseOption } = usePrompts();
  const currentLanguage = useRequestLanguage();
  const updateSettings = useUpdateSettings();
  return async () => {
    const requestLanguage = await chooseOption({
      title: t('languageTitle'),
      subtitle: t('languageMessage'),
      options: REQUEST_LANGUAGES.map((language) => ({
        value: language,
        label: LANGUAGE_NAMES[language],
        description: t(KEYWORD_LANGUAGES.some((other) => other === language) ? 'keywordSupport' : 'sentenceSupport'),
        isSelected: language === currentLanguage,
      })),
    });
    if (requestLanguage) updateSettings({ requestLanguage });
  };
}
