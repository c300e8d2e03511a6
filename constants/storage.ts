/** Name of the trash directory at the root of each volume. */
export const TRASH_DIRECTORY_NAME = '.almari-trash';
