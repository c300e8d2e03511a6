import { useTranslation } from 'react-i18next';

import type { ChosenFiles } from './chosen-files';

const NAMED_CATEGORIES = ['image', 'video', 'pdf', 'directory'] as const;

/** Returns a function that counts files by the narrowest noun that fits them all: "3 photos", "2 files", "5 items". */
export function useFormatItemCount(): (chosen: ChosenFiles) => string {
  const { t } = useTranslation(['transfers', 'common']);
  return ({ files, categories }) => {
    const count = files.length;
    const category = NAMED_CATEGORIES.find((name) => categories.size === 1 && categories.has(name));
    if (category) return t(`count_${category}`, { count });
    return t(categories.has('directory') ? 'common:itemCount' : 'common:fileCount', { count });
  };
}
