import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';

export interface SampleApp extends LaunchableApp {
  iconColor: string;
  /** The intent actions and URL schemes that the app handles. */
  intentFilters?: string[];
}

export const SAMPLE_APPS: readonly SampleApp[] = [
  { packageName: 'com.whatsapp', label: 'WhatsApp', iconColor: '#1FA855', intentFilters: ['whatsapp'] },
  { packageName: 'org.telegram.messenger', label: 'Telegram', iconColor: '#229ED9', intentFilters: ['tg'] },
  {
    packageName: 'com.google.android.apps.messaging',
    label: 'Messages',
    iconColor: '#1A73E8',
    intentFilters: ['smsto'],
  },
  { packageName: 'com.google.android.dialer', label: 'Phone', iconColor: '#188038', intentFilters: ['tel'] },
  {
    packageName: 'com.google.android.deskclock',
    label: 'Clock',
    iconColor: '#3F51B5',
    intentFilters: [
      'android.intent.action.SET_ALARM',
      'android.intent.action.SET_TIMER',
      'android.intent.action.SHOW_ALARMS',
      'android.intent.action.SHOW_TIMERS',
    ],
  },
  { packageName: 'com.google.android.apps.maps', label: 'Maps', iconColor: '#34A853', intentFilters: ['geo'] },
  {
    packageName: 'com.spotify.music',
    label: 'Spotify',
    iconColor: '#168D40',
    intentFilters: ['android.media.action.MEDIA_PLAY_FROM_SEARCH'],
  },
  { packageName: 'com.google.android.youtube', label: 'YouTube', iconColor: '#E62117' },
  { packageName: 'com.instagram.android', label: 'Instagram', iconColor: '#C13584' },
  { packageName: 'com.android.chrome', label: 'Chrome', iconColor: '#E8710A' },
  { packageName: 'com.android.camera2', label: 'Camera', iconColor: '#455A64' },
  { packageName: 'com.android.settings', label: 'Settings', iconColor: '#607D8B' },
  { packageName: 'com.google.android.calculator', label: 'Calculator', iconColor: '#00897B' },
  { packageName: 'com.google.android.apps.nbu.paisa.user', label: 'Google Pay', iconColor: '#4285F4' },
  { packageName: 'com.google.android.apps.photos', label: 'Google Photos', iconColor: '#D93025' },
  { packageName: 'com.phonepe.app', label: 'PhonePe', iconColor: '#5F259F' },
  { packageName: 'net.one97.paytm', label: 'Paytm', iconColor: '#002E6E' },
  { packageName: 'com.ludo.king', label: 'Ludo King', iconColor: '#C77700' },
  { packageName: 'com.king.candycrushsaga', label: 'Candy Crush Saga', iconColor: '#D81B60' },
  { packageName: 'cris.org.in.prs.ima', label: 'IRCTC Rail Connect', iconColor: '#213D77' },
];
