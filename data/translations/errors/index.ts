import { ARCHIVES_ERRORS } from './archives';
import { ASSISTANT_ERRORS } from './assistant';
import { CORE_ERRORS } from './core';
import { DEVICE_ERRORS } from './device';
import { LANGUAGE_MODEL_ERRORS } from './language-model';
import { MODELS_ERRORS } from './models';
import { NEARBY_ERRORS } from './nearby';
import { OPERATIONS_ERRORS } from './operations';
import { PREVIEW_ERRORS } from './preview';
import { SPEECH_ERRORS } from './speech';

/** One message for each ErrorCode. */
export const ERROR_MESSAGES = {
  ...ARCHIVES_ERRORS,
  ...ASSISTANT_ERRORS,
  ...CORE_ERRORS,
  ...DEVICE_ERRORS,
  ...LANGUAGE_MODEL_ERRORS,
  ...MODELS_ERRORS,
  ...NEARBY_ERRORS,
  ...OPERATIONS_ERRORS,
  ...PREVIEW_ERRORS,
  ...SPEECH_ERRORS,
};
