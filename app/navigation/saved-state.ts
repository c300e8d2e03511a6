import type { InitialState, NavigationState } from '@react-navigation/native';

import { DAY_MS, KIB } from '@/constants/limits';
import type { StackRoutes, TabRoutes } from '@/hooks/use-navigation';
import { getBaseName } from '@/lib/files/paths';
import { getPreviewKind } from '@/lib/preview/preview-kind';

const MAX_STATE_AGE_MS = DAY_MS;
/** Instance state shares a buffer of 1 MB with the process's other Binder calls, and an overflow ends the process. */
const MAX_STATE_LENGTH = 32 * KIB;

type Route = InitialState['routes'][number];

interface SavedState {
  savedAt: number;
  routes: Route[];
}

/** A screen that acts when it mounts, or that shows a session which ends with the process, is not restored. */
const RESTORE_RULES: { [Name in keyof StackRoutes]: boolean | ((params: StackRoutes[Name]) => boolean) } = {
  Tabs: true,
  Result: ({ query: { intent } }) => intent.kind === 'search' && !intent.hasSeveralSteps && !intent.referral,
  Preview: ({ path }) => !['audio', 'video'].includes(getPreviewKind(getBaseName(path))),
  Archive: true,
  Transfers: true,
  Trash: true,
  Recorder: true,
  Reminders: true,
  AiModels: true,
  Duplicates: true,
  SuggestedFiles: true,
  FilesOfType: true,
  ChatMedia: true,
  UnusedApps: true,
  ExcludedDirectories: true,
  PhoneStatus: true,
  Settings: true,
  WidgetHelp: true,
  ReportedReplies: true,
  Privacy: true,
  Licences: true,
  CleanResult: false,
  NearbyShare: false,
  NearbyFilePicker: false,
  SharedFiles: false,
  Onboarding: false,
};

function isRestorable({ name, params }: Route): boolean {
  const rule = RESTORE_RULES[name as keyof StackRoutes];
  return typeof rule === 'boolean' ? rule : rule(params as never);
}

/** The params of a tab are commands, such as `listen`, so only the directory of Browse is kept. */
function copyTabRoute({ name, params }: Route): Route {
  const directoryPath = (params as TabRoutes['Browse'])?.shownPath;
  return { name, params: directoryPath ? { directoryPath } : undefined };
}

function copyStackRoute({ name, params, state }: Route): Route {
  if (name === 'Tabs') return { name, state: state && { index: state.index, routes: state.routes.map(copyTabRoute) } };
  // siblingPaths can hold a whole directory.
  return { name, params: name === 'Preview' ? { path: (params as StackRoutes['Preview']).path } : params };
}

/** Returns the part of `state` that can be shown again without repeating an action. */
export function serializeNavigationState(state: NavigationState): string {
  const routes = (state.routes as Route[]).filter(isRestorable).map(copyStackRoute);
  const json = JSON.stringify({ savedAt: Date.now(), routes } satisfies SavedState);
  return json.length <= MAX_STATE_LENGTH ? json : serializeNavigationState({ ...state, routes: [] });
}

export function parseNavigationState(json: string | null): InitialState | undefined {
  if (json === null) return undefined;
  const { savedAt, routes } = JSON.parse(json) as SavedState;
  return routes.length > 0 && Date.now() - savedAt <= MAX_STATE_AGE_MS ? { routes } : undefined;
}
