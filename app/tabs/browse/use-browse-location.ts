import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { TabRoutes } from '@/hooks/use-navigation';
import { useGetVolumes, useVolumes } from '@/hooks/use-storage';
import { getParentPath } from '@/lib/files/paths';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

interface BrowseLocation {
  volume: Volume;
  directoryPath: string;
  /** The entry that the route asked to show. Each request is a new object. */
  revealedFile?: { path: string };
  /** The volume that was ejected while it was on screen. */
  removedVolume?: Volume;
}

/** A path on no mounted volume gives the root of internal storage. */
function resolveLocation(volumes: Volume[], params: TabRoutes['Browse'] = {}): BrowseLocation {
  const { revealedPath } = params;
  const directoryPath = revealedPath ? getParentPath(revealedPath) : (params.directoryPath ?? '');
  const volume = findVolumeOfPath(volumes, directoryPath);
  if (!volume) return { volume: volumes[0], directoryPath: volumes[0].rootPath };
  return { volume, directoryPath, revealedFile: revealedPath ? { path: revealedPath } : undefined };
}

/** Holds the directory on screen. It follows the route's parameters, and leaves a volume that is ejected. */
export function useBrowseLocation(): BrowseLocation & { openDirectory(directoryPath: string): void } {
  const { params } = useRoute<RouteProp<TabRoutes, 'Browse'>>();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Browse'>>();
  const volumes = useVolumes();
  const getVolumes = useGetVolumes();
  const [location, setLocation] = useState(() => resolveLocation(volumes, params));
  // Navigating to the tab can reset the route's parameters, so they cannot hold the location themselves.
  const [handledParams, setHandledParams] = useState(params);
  const volume = volumes.find(({ id }) => id === location.volume.id);
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.directoryPath || params?.revealedPath) setLocation(resolveLocation(volumes, params));
  } else if (!volume) {
    setLocation({ ...resolveLocation(volumes), removedVolume: location.volume });
  }

  // The navigation state is what outlives the process.
  useEffect(() => {
    if (params?.shownPath !== location.directoryPath) navigation.replaceParams({ shownPath: location.directoryPath });
  }, [location.directoryPath, navigation, params]);

  const openDirectory = (directoryPath: string): void => setLocation(resolveLocation(getVolumes(), { directoryPath }));
  const isRemounted = volumes.some(({ id }) => id === location.removedVolume?.id);
  return {
    ...location,
    volume: volume ?? location.volume,
    removedVolume: isRemounted ? undefined : location.removedVolume,
    openDirectory,
  };
}
