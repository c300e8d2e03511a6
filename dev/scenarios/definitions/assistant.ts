import type { Scenario } from '@/dev/scenarios/scenario';

export const SCENARIOS: Record<string, Scenario> = {
  'contacts-granted': ({ services }) => services.contactBook.setPermissionStatus('granted'),
  'contacts-blocked': ({ services }) => services.contactBook.setPermissionStatus('blocked'),
  'inexact-alarms': ({ services }) => void (services.notifications.hasExactAlarms = false),
  'microphone-granted': ({ services }) => services.microphone.setPermissionStatus('granted'),
  'microphone-blocked': ({ services }) => services.microphone.setPermissionStatus('blocked'),
  'voice-unavailable': ({ services }) => void (services.speechRecognizer.supportedLocales = []),
  'language-packs-missing': ({ services }) => void (services.speechRecognizer.installedLocales = []),
  'no-sample-speech': ({ services }) => void (services.speechRecognizer.playsSampleSpeech = false),
};
