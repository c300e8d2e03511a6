import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import type { TabRoutes } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

interface BrowseLocation {
  volume: Volume;
  directoryPath: string;
  /** The volume that was ejected while it was on screen. */
  removedVolume: Volume | undefined;
  openDirectory(directoryPath: string): void;
}

/** Holds the directory on screen. It follows the route's `directoryPath`, and leaves a volume that is ejected. */
export function useBrowseLocation(): BrowseLocation {
  const { params } = useRoute<RouteProp<TabRoutes, 'Browse'>>();
  const volumes = useVolumes();
  const [internalVolume] = volumes;

  function locateDirectory(directoryPath = ''): { directoryPath: string; volume: Volume; removedVolume?: Volume } {
    const volume = findVolumeOfPath(volumes, directoryPath);
    return volume ? { directoryPath, volume } : { directoryPath: internalVolume.rootPath, volume: internalVolume };
  }

  const [location, setLocation] = useState(() => locateDirectory(params?.directoryPath));
  // Switching tabs resets the route's parameters, so they cannot hold the location themselves.
  const [handledParams, setHandledParams] = useState(params);
  const volume = volumes.find(({ id }) => id === location.volume.id);
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.directoryPath) setLocation(locateDirectory(params.directoryPath));
  } else if (!volume) {
    setLocation({ ...locateDirectory(), removedVolume: location.volume });
  }

  const isRemounted = volumes.some(({ id }) => id === location.removedVolume?.id);
  return {
    volume: volume ?? location.volume,
    directoryPath: location.directoryPath,
    removedVolume: isRemounted ? undefined : location.removedVolume,
    openDirectory: (directoryPath) => setLocation(locateDirectory(directoryPath)),
  };
}
