import { createTestPhone } from '@/tests/utilities/test-phone';

import { getSpeechReadiness } from './speech-readiness';

async function createServices(languageTags = ['en-IN']) {
  const { services } = await createTestPhone();
  services.microphone.setPermissionStatus('granted');
  services.appEnvironment.languageTags = languageTags;
  services.speechRecognizer.installedLocales = ['en-US', 'en-GB', 'en-IN', 'hi-IN'];
  return services;
}

test.each([
  ['en', 'en-GB', 'en-GB'],
  ['en', 'de-DE', 'en-US'],
  ['hi', 'en-GB', 'hi-IN'],
  ['hi-Latn', 'en-GB', 'en-IN'],
] as const)('recognises %s on a %s phone as %s', async (language, languageTag, locale) => {
  expect(await getSpeechReadiness(await createServices([languageTag]), language)).toEqual({ status: 'ready', locale });
});

test('names the pack of a supported language that is not installed', async () => {
  expect(await getSpeechReadiness(await createServices(), 'pl')).toEqual({
    status: 'languagePackMissing',
    locale: 'pl-PL',
  });
});

test('reports a language that the phone cannot recognise', async () => {
  expect(await getSpeechReadiness(await createServices(), 'or')).toEqual({ status: 'languageUnsupported' });
});

test('asks for no permission on a phone that cannot keep audio on the device', async () => {
  const services = await createServices();
  services.microphone.setPermissionStatus('denied');
  services.speechRecognizer.supportedLocales = [];

  expect(await getSpeechReadiness(services, 'en')).toEqual({ status: 'unavailable' });
});
