import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Favourite } from '@/lib/favourites/favourites';
import { resolveFavourites, type ResolvedFavourites } from '@/lib/favourites/resolve-favourites';

import { useIndexQuery } from './use-file-index';
import { useVolumes } from './use-storage';

export function useFavourites(): Favourite[] {
  return useStore(useRuntime().favourites.store, (state) => state.favourites);
}

export function useResolvedFavourites(): UseQueryResult<ResolvedFavourites> {
  const { directoryScanner } = useRuntime().services;
  const favourites = useFavourites();
  const volumes = useVolumes();
  return useIndexQuery(['favourites', favourites, volumes.map((volume) => volume.id)], () =>
    resolveFavourites(favourites, volumes, directoryScanner),
  );
}
