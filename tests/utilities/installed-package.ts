import type { TestPhone } from './test-phone';

/** Makes every app package read as version 4.2 of an app whose installed version is `installedVersionName`. */
export function setInstalledVersion({ services }: TestPhone, installedVersionName: string | null): void {
  const info = { label: 'Metro', packageName: 'metro', versionName: '4.2', minSdkVersion: 30, permissionLabels: [] };
  services.filePreviews.getAppPackageInfo = async () => ({ ...info, installedVersionName });
}
