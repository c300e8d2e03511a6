import fs from 'node:fs';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { AppError } from '@/lib/errors';
import type { AppPackageInfo } from '@/lib/services/preview/file-previews';

const PERMISSION_LABELS: Record<string, string> = {
  INTERNET: 'Have full network access',
  ACCESS_FINE_LOCATION: 'Access precise location',
  POST_NOTIFICATIONS: 'Show notifications',
  CAMERA: 'Take pictures and videos',
};

async function readEntry(hostPath: string, entryName: string): Promise<Buffer> {
  const { Uint8ArrayReader, ZipReader }: typeof import('@zip.js/zip.js') = requireOutsideJest('@zip.js/zip.js');
  const content = new Uint8Array(await fs.promises.readFile(hostPath));
  try {
    const entries = await new ZipReader(new Uint8ArrayReader(content), { useWebWorkers: false }).getEntries();
    const entry = entries.find(({ filename }) => filename === entryName);
    if (!entry || entry.directory) throw new Error(`No entry ${entryName} in ${hostPath}`);
    return Buffer.from(await entry.arrayBuffer());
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
