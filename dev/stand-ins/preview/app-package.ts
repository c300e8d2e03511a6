import fs from 'node:fs';

import { readZipEntry } from '@/dev/stand-ins/archives/zip-library';
import { AppError } from '@/lib/errors';
import type { AppPackageInfo } from '@/lib/services/preview/file-previews';

const PERMISSION_LABELS: Record<string, string> = {
  INTERNET: 'Have full network access',
  ACCESS_FINE_LOCATION: 'Access precise location',
  POST_NOTIFICATIONS: 'Show notifications',
  CAMERA: 'Take pictures and videos',
};

async function readEntry(hostPath: string, entryName: string): Promise<Buffer> {
  const zipBytes = await fs.promises.readFile(hostPath);
  try {
    return await readZipEntry(zipBytes, entryName);
  } catch (cause) {
    throw new AppError('file_undecodable', { path: hostPath }, { cause });
  }
}

export function readAppIcon(hostPath: string): Promise<Buffer> {
  return readEntry(hostPath, 'res/mipmap/ic_launcher.png');
}

/** Reads the plain XML manifest of the sample's package. A real one is binary XML, which only Android parses. */
export async function readAppPackageInfo(hostPath: string): Promise<AppPackageInfo> {
  const manifest = (await readEntry(hostPath, 'AndroidManifest.xml')).toString();
  function getAttribute(name: string): string {
    const value = manifest.match(new RegExp(`${name}="([^"]*)"`))?.[1];
    if (value === undefined) throw new AppError('file_undecodable', { path: hostPath });
    return value;
  }
  return {
    label: getAttribute('label'),
    packageName: getAttribute('package'),
    versionName: getAttribute('versionName'),
    installedVersionName: null,
    minSdkVersion: Number(getAttribute('minSdkVersion')),
    permissionLabels: [...manifest.matchAll(/android\.permission\.(\w+)/g)].flatMap(
      ([, name]) => PERMISSION_LABELS[name] ?? [],
    ),
  };
}
