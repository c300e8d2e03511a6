import type { DeviceTopic } from '@/lib/intent/intent';
import { isUnknown, mentionsConcept, type Sentence } from '@/lib/intent/sentence';
import { FILE_NOUNS } from '@/lib/intent/slots/file-description';
import { findMakeSpaceIndex } from '@/lib/intent/slots/file-verbs';

import { UNSURE, type Rule } from './rule';

const MAX_UNKNOWN_TERMS = 5;

function findAppTopic(sentence: Sentence): DeviceTopic | null {
  if (mentionsConcept(sentence, 'unused', 'negation')) return 'unused_apps';
  if (mentionsConcept(sentence, 'storage', 'memory', 'large')) return 'app_sizes';
  return mentionsConcept(sentence, 'hour', 'usage') ? 'screen_time' : null;
}

function findTopic(sentence: Sentence): DeviceTopic | null {
  const namedTopic = (['screen_time', 'data_usage', 'battery'] as const).find((topic) =>
    mentionsConcept(sentence, topic),
  );
  if (namedTopic) return namedTopic;
  if (mentionsConcept(sentence, 'installedApp')) return findAppTopic(sentence);
  if (mentionsConcept(sentence, 'storage')) return 'storage';
  if (mentionsConcept(sentence, 'memory')) return 'memory';
  return mentionsConcept(sentence, 'device', 'sd_card', 'usb', 'internal') && mentionsConcept(sentence, 'fillLevel')
    ? 'storage'
    : null;
}

export const readDeviceInfo: Rule = (sentence) => {
  const topic = findTopic(sentence);
  if (!topic || mentionsConcept(sentence, ...FILE_NOUNS, 'paperwork')) return null;
  const isAboutVolumes = topic === 'storage' || topic === 'memory';
  const isCleanUp =
    (mentionsConcept(sentence, 'clean') && !mentionsConcept(sentence, 'factQuestion')) ||
    findMakeSpaceIndex(sentence.terms) >= 0;
  if (isAboutVolumes && (isCleanUp || mentionsConcept(sentence, 'trash', 'move', 'copy', 'play'))) return null;
  const isUnserved =
    mentionsConcept(sentence, 'unserved', 'off') ||
    (mentionsConcept(sentence, 'manage') && !mentionsConcept(sentence, 'factQuestion', 'battery')) ||
    sentence.terms.filter(isUnknown).length > MAX_UNKNOWN_TERMS;
  return isUnserved ? UNSURE : { kind: 'device_info', action: topic };
};
