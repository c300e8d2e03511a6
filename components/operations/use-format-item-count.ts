import { useTranslation } from 'react-i18next';

import type { FileInfo } from '@/lib/files/file-info';
import { getFileCategory } from '@/lib/files/file-types';

const NAMED_CATEGORIES = ['image', 'video', 'pdf', 'directory'] as const;

/** Returns a function that counts files by the narrowest noun that fits them all: "3 photos", "2 files", "5 items". */
export function useFormatItemCount(): (files: readonly FileInfo[]) => string {
  const { t } = useTranslation(['transfers', 'common']);
  return (files) => {
    const count = files.length;
    const categories = new Set(files.map((file) => (file.isDirectory ? 'directory' : getFileCategory(file.name))));
    const category = NAMED_CATEGORIES.find((name) => categories.size === 1 && categories.has(name));
    if (category) return t(`count_${category}`, { count });
    return t(categories.has('directory') ? 'common:itemCount' : 'common:fileCount', { count });
  };
}
