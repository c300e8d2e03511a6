import { addToGroup } from '@/lib/collections';
import type { FileInfo } from '@/lib/files/file-info';
import { forEachInSlices } from '@/lib/time-slices';

/** More groups than this are folded into one, so that the chips stay within a few rows. */
const MAX_GROUP_COUNT = 6;

export interface GroupAssignment {
  label: string;
  /** Defaults to true. */
  isSelected?: boolean;
}

export interface FileGroup {
  label: string;
  files: FileInfo[];
}

export interface GroupedFiles {
  /** Largest first. */
  groups: FileGroup[];
  deselectedPaths: Set<string>;
}

export async function groupFiles(
  files: readonly FileInfo[],
  getGroup: (file: FileInfo) => GroupAssignment,
  otherLabel: string,
): Promise<GroupedFiles> {
  const deselectedPaths = new Set<string>();
  const filesByLabel = new Map<string, FileInfo[]>();
  await forEachInSlices(files, (file) => {
    const { label, isSelected = true } = getGroup(file);
    if (!isSelected) deselectedPaths.add(file.path);
    addToGroup(filesByLabel, label, file);
  });
  const groups = [...filesByLabel].map(([label, members]) => ({ label, files: members }));
  groups.sort((left, right) => right.files.length - left.files.length);
  if (groups.length <= MAX_GROUP_COUNT) return { groups, deselectedPaths };

  // A group that starts deselected keeps its own chip: that is how the user learns that it is left out.
  const keptGroups = groups.slice(0, MAX_GROUP_COUNT - 1);
  const foldedFiles: FileInfo[] = [];
  for (const group of groups.slice(MAX_GROUP_COUNT - 1)) {
    if (deselectedPaths.has(group.files[0].path)) keptGroups.push(group);
    else for (const file of group.files) foldedFiles.push(file);
  }
  const otherGroup = { label: otherLabel, files: foldedFiles };
  return { groups: foldedFiles.length > 0 ? [...keptGroups, otherGroup] : keptGroups, deselectedPaths };
}
