import assert from 'node:assert/strict';
import fs from 'node:fs';
import nodePath from 'node:path';

import { listLinkedDirectories, readManifests, type Manifest } from './read-manifests';
import { PROJECT_DIRECTORY, runExpoTool } from './run-expo';

/** docs/privacy.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'CHANGE_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MANAGE_EXTERNAL_STORAGE',
  'MODIFY_AUDIO_SETTINGS',
  'NEARBY_WIFI_DEVICES',
  'PACKAGE_USAGE_STATS',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'REQUEST_DELETE_PACKAGES',
  'REQUEST_INSTALL_PACKAGES',
  'SCHEDULE_EXACT_ALARM',
  'SET_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const EXPECTED_SERVICE_TYPES = {
  'app.almari.microphone.MicrophoneService': 'microphone',
  'app.notifee.core.ForegroundService': 'dataSync',
};

/** The intent actions that each component must handle. */
const EXPECTED_ACTIONS = {
  '.MainActivity': ['android.intent.action.VIEW', 'android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'],
  '.widget.AskWidget': ['android.appwidget.action.APPWIDGET_UPDATE'],
  '.widget.StorageWidget': ['android.appwidget.action.APPWIDGET_UPDATE'],
  'app.almari.systementry.AskTileService': ['android.service.quicksettings.action.QS_TILE'],
  'app.almari.systementry.LinkActivity': ['android.intent.action.ASSIST'],
};

const EXPECTED_QUERY_ACTIONS = [
  'android.intent.action.MAIN',
  'android.intent.action.SEND',
  'android.intent.action.SEND_MULTIPLE',
  'android.intent.action.VIEW',
  'android.speech.RecognitionService',
];

/** Without a source build, the patches that keep prompts out of logcat have no effect. */
const EXPECTED_GRADLE_PROPERTIES = ['android.minSdkVersion=30', 'rnllamaBuildFromSource=true'];

const getName = (element): string => element.$['android:name'];

function listActions(filters = []): string[] {
  return filters.flatMap((filter) => filter.action ?? []).map(getName);
}

function listComponents(manifests: Manifest[]) {
  return manifests
    .flatMap((manifest) => manifest.application ?? [])
    .flatMap(({ activity = [], service = [], receiver = [] }) => [...activity, ...service, ...receiver]);
}

function assertIncludesAll(actualItems: string[], expectedItems: string[], subject: string): void {
  const missingItems = expectedItems.filter((item) => !actualItems.includes(item));
  assert.deepEqual(missingItems, [], `${subject} lacks ${missingItems.join(', ')}`);
}

function checkPermissions(manifests: Manifest[]): void {
  const declarations = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blockedNames = declarations.filter((element) => element.$['tools:node'] === 'remove').map(getName);
  const names = declarations.map(getName).filter((name) => !blockedNames.includes(name));
  assert.deepEqual([...new Set(names.map((name) => name.split('.').at(-1)))].sort(), EXPECTED_PERMISSIONS);
}

function checkComponents(manifests: Manifest[]): void {
  const components = listComponents(manifests);
  for (const [componentName, expectedActions] of Object.entries(EXPECTED_ACTIONS)) {
    const component = components.find((other) => getName(other) === componentName);
    assertIncludesAll(listActions(component?.['intent-filter']), expectedActions, componentName);
  }
  // The app's manifest comes first and overrides a library's type, so it is applied last.
  const serviceTypes = components
    .map((component) => [getName(component), component.$['android:foregroundServiceType']])
    .filter(([, serviceType]) => serviceType);
  assert.deepEqual(Object.fromEntries(serviceTypes.reverse()), EXPECTED_SERVICE_TYPES);
  const queryIntents = manifests
    .flatMap((manifest) => manifest.queries ?? [])
    .flatMap((queries) => queries.intent ?? []);
  assertIncludesAll(listActions(queryIntents), EXPECTED_QUERY_ACTIONS, '<queries>');
}

function checkBackupRules([appManifest]: Manifest[]): void {
  const attributes = appManifest.application![0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
}

function checkGradleProperties(): void {
  const lines = fs.readFileSync(nodePath.join(PROJECT_DIRECTORY, 'android/gradle.properties'), 'utf8').split('\n');
  assertIncludesAll(lines, EXPECTED_GRADLE_PROPERTIES, 'gradle.properties');
}

/** Generates android/ and checks its autolinking and the manifests that Gradle would merge. */
export async function checkProject(): Promise<void> {
  runExpoTool('expo', 'prebuild', '--platform', 'android', '--no-install', '--clean');
  checkGradleProperties();

  const linkedDirectories = listLinkedDirectories();
  const modulesDirectory = nodePath.join(PROJECT_DIRECTORY, 'modules');
  const moduleDirectories = fs
    .readdirSync(modulesDirectory)
    .map((name) => nodePath.join(modulesDirectory, name, 'android'));
  assertIncludesAll(linkedDirectories, moduleDirectories, 'Autolinking');

  const manifests = await readManifests(linkedDirectories);
  checkPermissions(manifests);
  checkComponents(manifests);
  checkBackupRules(manifests);
  console.log(`Android project: ${moduleDirectories.length} local modules, ${EXPECTED_PERMISSIONS.length} permissions`);
}
