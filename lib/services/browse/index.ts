import type { DirectoryObserver } from './directory-observer';
import type { DocumentPicker } from './document-picker';

export interface BrowseServices {
  directoryObserver: DirectoryObserver;
  documentPicker: DocumentPicker;
}
