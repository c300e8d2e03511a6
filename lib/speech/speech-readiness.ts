import type { RequestLanguage } from '@/constants/languages';
import type { Services } from '@/lib/services';

/** Hinglish is recognised as Indian English, which writes Hindi words in Latin letters. */
const DEFAULT_LOCALES: Partial<Record<RequestLanguage, string>> = {
  'hi-Latn': 'en-IN',
  en: 'en-US',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  it: 'it-IT',
  nl: 'nl-NL',
};

/** What keeps speech from being recognised on the device. */
export type SpeechObstacle =
  | { status: 'unavailable' | 'languageUnsupported' | 'permissionDenied' | 'permissionBlocked' }
  | { status: 'languagePackMissing'; locale: string };

export type SpeechReadiness = SpeechObstacle | { status: 'ready'; locale: string };

function getLanguageCode(locale: string): string {
  return locale.split('-')[0];
}

/** Returns the locale of `language` among `locales`, preferring the user's own regions. */
function selectLocale(locales: string[], language: RequestLanguage, userLocales: string[]): string | undefined {
  const defaultLocale = DEFAULT_LOCALES[language] ?? language;
  const candidates = locales.filter((locale) => getLanguageCode(locale) === getLanguageCode(defaultLocale));
  const preferredLocales = language === 'hi-Latn' ? [defaultLocale] : [...userLocales, defaultLocale];
  return preferredLocales.find((locale) => candidates.includes(locale)) ?? candidates[0];
}

export async function getSpeechReadiness(
  { speechRecognizer, microphone, appEnvironment }: Services,
  language: RequestLanguage,
): Promise<SpeechReadiness> {
  const [{ supportedLocales, installedLocales }, permissionStatus, userLocales] = await Promise.all([
    speechRecognizer.listLocales(),
    microphone.getPermissionStatus(),
    appEnvironment.getLanguageTags(),
  ]);
  if (supportedLocales.length === 0) return { status: 'unavailable' };
  const locale = selectLocale(installedLocales, language, userLocales);
  if (!locale) {
    const missingLocale = selectLocale(supportedLocales, language, userLocales);
    return missingLocale ? { status: 'languagePackMissing', locale: missingLocale } : { status: 'languageUnsupported' };
  }
  if (permissionStatus === 'denied') return { status: 'permissionDenied' };
  if (permissionStatus === 'blocked') return { status: 'permissionBlocked' };
  return { status: 'ready', locale };
}
