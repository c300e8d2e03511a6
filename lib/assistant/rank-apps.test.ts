import { SAMPLE_APPS } from '@/dev/stand-ins/assistant/sample-apps';

import { findBestApps } from './rank-apps';

function findLabels(appQuery: string, apps = SAMPLE_APPS): string[] {
  return findBestApps(apps, appQuery).map((app) => app.label);
}

test.each([
  ['whatsapp', 'WhatsApp'],
  ['whats app', 'WhatsApp'],
  ['watsap', 'WhatsApp'],
  ['व्हाट्सएप', 'WhatsApp'],
  ['यूट्यूब', 'YouTube'],
  ['you tube', 'YouTube'],
  ['insta', 'Instagram'],
  ['कैमरा', 'Camera'],
  ['Kamera', 'Camera'],
  ['कैलकुलेटर', 'Calculator'],
  ['क्रोम', 'Chrome'],
  ['spotfy', 'Spotify'],
  ['google maps', 'Maps'],
  ['phone', 'Phone'],
  ['phone pe', 'PhonePe'],
  ['candy crush', 'Candy Crush Saga'],
])('%s opens %s', (appQuery, label) => {
  expect(findLabels(appQuery)).toEqual([label]);
});

test('finds an app with a translated label by its package name', () => {
  const apps = [{ packageName: 'com.android.settings', label: 'Einstellungen', iconColor: '' }];

  expect(findLabels('settings', apps)).toEqual(['Einstellungen']);
});

test('offers every app that matches equally well', () => {
  expect(findLabels('google')).toEqual(['Google Pay', 'Google Photos']);
});

test.each(['Netflix', ''])('finds no app for "%s"', (appQuery) => {
  expect(findLabels(appQuery)).toEqual([]);
});
