import type { SystemUi } from '@/dev/stand-ins/system-ui';
import { AppError } from '@/lib/errors';
import { getBaseName } from '@/lib/files/paths';
import type { FileIntent, FileIntents, ReceivingApp } from '@/lib/services/preview/file-intents';

interface SimulatedReceiver extends ReceivingApp {
  action: FileIntent['action'];
  mimePattern: RegExp;
}

export interface FileIntentsStandIn extends FileIntents {
  receivers: SimulatedReceiver[];
  startedIntents: FileIntent[];
}

/** The sample phone has players and a compressor, but no converter. */
const SAMPLE_RECEIVERS: SimulatedReceiver[] = [
  { packageName: 'com.whatsapp', label: 'WhatsApp', action: 'send', mimePattern: /./ },
  { packageName: 'org.telegram.messenger', label: 'Telegram', action: 'send', mimePattern: /./ },
  { packageName: 'com.google.android.apps.messaging', label: 'Messages', action: 'send', mimePattern: /./ },
  { packageName: 'com.example.shrink', label: 'Media Compressor', action: 'send', mimePattern: /^(image|video)\// },
  { packageName: 'org.videolan.vlc', label: 'VLC', action: 'view', mimePattern: /^(audio|video)\// },
  { packageName: 'com.google.android.apps.photos', label: 'Photos', action: 'view', mimePattern: /^(image|video)\// },
  { packageName: 'com.example.office', label: 'Office', action: 'view', mimePattern: /^text\/|pdf|officedocument/ },
  { packageName: 'com.android.packageinstaller', label: 'Package installer', action: 'view', mimePattern: /android/ },
];

export function createFileIntents(systemUi: SystemUi): FileIntentsStandIn {
  const fileIntents: FileIntentsStandIn = {
    receivers: [...SAMPLE_RECEIVERS],
    startedIntents: [],
    listReceivingApps: async ({ action, mimeType }) =>
      fileIntents.receivers
        .filter((receiver) => receiver.action === action && receiver.mimePattern.test(mimeType))
        .map(({ packageName, label }) => ({ packageName, label })),
    async startIntent(intent) {
      const { action, paths, recipient } = intent;
      const apps = await fileIntents.listReceivingApps(intent);
      const recipientApp = apps.find((app) => app.packageName === recipient?.packageName);
      if (recipient && !recipientApp) throw new AppError('no_app_for_file', { path: paths[0] });
      fileIntents.startedIntents.push(intent);
      void systemUi.showActivity({
        title: recipientApp?.label ?? (action === 'send' ? 'Share' : 'Open with'),
        message: [...paths.map(getBaseName), ...Object.values(recipient?.stringExtras ?? {})].join('\n'),
        choices: [...(recipientApp ? [] : apps.map((app) => app.label)), 'Back'],
      });
    },
  };
  return fileIntents;
}
