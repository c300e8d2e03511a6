import type { DirectoryObserver } from './directory-observer';

export interface BrowseServices {
  directoryObserver: DirectoryObserver;
}
