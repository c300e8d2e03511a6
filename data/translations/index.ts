import { ANSWERS_MESSAGES } from './answers';
import { ARCHIVES_MESSAGES } from './archives';
import { ASK_MESSAGES } from './ask';
import { ASSISTANT_MESSAGES } from './assistant';
import { BROWSE_MESSAGES } from './browse';
import { CLEAN_MESSAGES } from './clean';
import { COMMON_MESSAGES } from './common';
import { ERROR_MESSAGES } from './errors';
import { FILE_ACTIONS_MESSAGES } from './file-actions';
import { FILTERS_MESSAGES } from './filters';
import { MODELS_MESSAGES } from './models';
import { MORE_MESSAGES } from './more';
import { NEARBY_MESSAGES } from './nearby';
import { ONBOARDING_MESSAGES } from './onboarding';
import { PHONE_STATUS_MESSAGES } from './phone-status';
import { PREVIEW_MESSAGES } from './preview';
import { RECORDER_MESSAGES } from './recorder';
import { RESULT_MESSAGES } from './result';
import { SEARCH_MESSAGES } from './search';
import { SETTINGS_MESSAGES } from './settings';
import { TRANSFERS_MESSAGES } from './transfers';
import { TRASH_MESSAGES } from './trash';
import { VOICE_MESSAGES } from './voice';
import { WIDGETS_MESSAGES } from './widgets';

/** The i18next namespaces. */
export const CATALOGS = {
  answers: ANSWERS_MESSAGES,
  archives: ARCHIVES_MESSAGES,
  ask: ASK_MESSAGES,
  assistant: ASSISTANT_MESSAGES,
  browse: BROWSE_MESSAGES,
  clean: CLEAN_MESSAGES,
  common: COMMON_MESSAGES,
  errors: ERROR_MESSAGES,
  fileActions: FILE_ACTIONS_MESSAGES,
  filters: FILTERS_MESSAGES,
  models: MODELS_MESSAGES,
  more: MORE_MESSAGES,
  nearby: NEARBY_MESSAGES,
  onboarding: ONBOARDING_MESSAGES,
  phoneStatus: PHONE_STATUS_MESSAGES,
  preview: PREVIEW_MESSAGES,
  recorder: RECORDER_MESSAGES,
  result: RESULT_MESSAGES,
  search: SEARCH_MESSAGES,
  settings: SETTINGS_MESSAGES,
  transfers: TRANSFERS_MESSAGES,
  trash: TRASH_MESSAGES,
  voice: VOICE_MESSAGES,
  widgets: WIDGETS_MESSAGES,
};
