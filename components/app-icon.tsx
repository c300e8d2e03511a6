import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useRuntime } from '@/contexts/runtime';

import { FILE_APPEARANCES } from './files/file-appearance';
import { IconTile, TILE_SIZE } from './ui/icon-tile';

/** The launcher icon of an installed app, or the app tile until there is one. */
export function AppIcon({ packageName, size = TILE_SIZE }: { packageName: string; size?: number }): ReactElement {
  const { installedApps } = useRuntime().services;
  const { data: iconUri } = useQuery({
    queryKey: ['appIcon', packageName],
    queryFn: () => installedApps.getAppIconUri(packageName),
    staleTime: Infinity,
  });
  if (!iconUri) return <IconTile {...FILE_APPEARANCES.app} size={size} />;
  return <Image aria-hidden source={{ uri: iconUri }} style={{ width: size, height: size }} />;
}
