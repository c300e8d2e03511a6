import type { AndroidConfig } from 'expo/config-plugins';

import { declareDataSyncService } from './with-notifee';

test('the service is declared as dataSync once, however often prebuild runs', () => {
  const application: AndroidConfig.Manifest.ManifestApplication = { $: { 'android:name': '.MainApplication' } };
  const manifest = { manifest: { $: { 'xmlns:android': 'android' }, queries: [], application: [application] } };

  declareDataSyncService(manifest);
  declareDataSyncService(manifest);

  expect(application.service).toEqual([
    { $: expect.objectContaining({ 'android:foregroundServiceType': 'dataSync' }) },
  ]);
});
