import { formatISO } from 'date-fns/formatISO';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

import { GIB, LARGE_FILE_BYTES, MIB } from '@/constants/limits';
import { EMPTY_FILTERS, STORAGE_LOCATIONS, type FileFilters } from '@/lib/files/file-filters';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';

import { describeFilters, type LabelContext } from './describe-filters';

const RECENT_DAY_COUNTS = [0, 7, 30];

export type FilterGroupName = 'type' | 'storageLocation' | 'date' | 'size' | 'docKind';

export interface FilterOption {
  label: string;
  isSelected: boolean;
  /** The filters after the user toggles this option. */
  toggledFilters: FileFilters;
}

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function listPresets(now: Date): Record<Exclude<FilterGroupName, 'type'>, Partial<FileFilters>[]> {
  const yearStart = startOfYear(now);
  return {
    storageLocation: STORAGE_LOCATIONS.map((storageLocation) => ({ storageLocation })),
    date: [
      ...RECENT_DAY_COUNTS.map((dayCount) => ({ after: formatIsoDate(subDays(now, dayCount)), before: null })),
      { after: formatIsoDate(subYears(yearStart, 1)), before: formatIsoDate(yearStart) },
      { after: null, before: formatIsoDate(subYears(now, 1)) },
    ],
    size: [
      { minBytes: null, maxBytes: MIB },
      ...[10 * MIB, LARGE_FILE_BYTES, GIB].map((minBytes) => ({ minBytes, maxBytes: null })),
    ],
    docKind: DOC_KINDS.map((docKind) => ({ docKind })),
  };
}

/** Returns the conditions that the user can add with one tap. Types combine; in another group one replaces the last. */
export function listFilterOptions(filters: FileFilters, context: LabelContext): [FilterGroupName, FilterOption[]][] {
  const getLabel = (preset: Partial<FileFilters>): string =>
    describeFilters({ ...EMPTY_FILTERS, ...preset }, context)[0].label;

  const typeOptions = FILE_TYPES.map((type) => {
    const isSelected = filters.types.includes(type);
    const types = isSelected ? filters.types.filter((other) => other !== type) : [...filters.types, type];
    const audioKinds = types.includes('audio') ? filters.audioKinds : [];
    const videoKind = types.includes('video') ? filters.videoKind : null;
    const toggledFilters = { ...filters, types, audioKinds, videoKind };
    return { label: getLabel({ types: [type] }), isSelected, toggledFilters };
  });

  function createOption(preset: Partial<FileFilters>): FilterOption {
    const fields = Object.keys(preset) as (keyof FileFilters)[];
    const isSelected = fields.every((field) => filters[field] === preset[field]);
    const changes = isSelected ? Object.fromEntries(fields.map((field) => [field, null])) : preset;
    return { label: getLabel(preset), isSelected, toggledFilters: { ...filters, ...changes } };
  }

  const presetGroups = Object.entries(listPresets(context.now)) as [FilterGroupName, Partial<FileFilters>[]][];
  return [
    ['type', typeOptions],
    ...presetGroups.map(([name, presets]): [FilterGroupName, FilterOption[]] => [name, presets.map(createOption)]),
  ];
}

/** The options that most often help, by group and index in listFilterOptions. */
const REFINEMENT_INDEXES: Partial<Record<FilterGroupName, number[]>> = {
  type: [FILE_TYPES.indexOf('image'), FILE_TYPES.indexOf('video'), FILE_TYPES.indexOf('document')],
  storageLocation: [STORAGE_LOCATIONS.indexOf('downloads'), STORAGE_LOCATIONS.indexOf('whatsapp')],
  date: [RECENT_DAY_COUNTS.indexOf(7)],
};

/** Returns a short list of options that `filters` does not have yet. */
export function listRefinements(filters: FileFilters, context: LabelContext): FilterOption[] {
  return listFilterOptions(filters, context).flatMap(([groupName, options]) =>
    options.filter((option, index) => !option.isSelected && REFINEMENT_INDEXES[groupName]?.includes(index)),
  );
}
