import fs from 'node:fs';
import nodePath from 'node:path';

import { groupBy } from '@/lib/collections';
import { getPathKey } from '@/lib/files/paths';

/** A shorter listing is read again for each lookup. */
const MIN_CACHED_ENTRY_COUNT = 100;
const CACHE_LIFETIME_MS = 2000;

interface Listing {
  /** Spellings that exist or were looked up: a stand-in resolves a name before it creates it. */
  namesByKey: Map<string, string[]>;
  expiresAt: number;
}

/** Resolves paths on a case-sensitive host as Android's case-insensitive storage does. */
export class CaseInsensitivePaths {
  private readonly listings = new Map<string, Listing>();

  /** Returns the host path of `relativePath`, matching each existing segment without regard to case. */
  resolvePath(hostDirectory: string, relativePath: string): string {
    const exactPath = nodePath.join(hostDirectory, relativePath);
    if (relativePath === '' || fs.existsSync(exactPath)) return exactPath;
    const parentDirectory = this.resolvePath(hostDirectory, relativePath.replace(/\/?[^/]*$/, ''));
    const name = nodePath.basename(relativePath);
    const { namesByKey } = this.getListing(parentDirectory);
    const spellings = namesByKey.get(getPathKey(name)) ?? [];
    if (!spellings.includes(name)) namesByKey.set(getPathKey(name), [...spellings, name]);
    const existingName = spellings.find((spelling) => fs.existsSync(nodePath.join(parentDirectory, spelling)));
    return nodePath.join(parentDirectory, existingName ?? name);
  }

  private getListing(hostDirectory: string): Listing {
    const cachedListing = this.listings.get(hostDirectory);
    if (cachedListing && performance.now() < cachedListing.expiresAt) return cachedListing;
    const names = fs.existsSync(`${hostDirectory}/`) ? fs.readdirSync(hostDirectory) : [];
    const listing = { namesByKey: groupBy(names, getPathKey), expiresAt: performance.now() + CACHE_LIFETIME_MS };
    if (names.length >= MIN_CACHED_ENTRY_COUNT) this.listings.set(hostDirectory, listing);
    return listing;
  }
}
