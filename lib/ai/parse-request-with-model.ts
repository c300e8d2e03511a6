import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { canReparse, type Intent } from '@/lib/intent/intent';
import { completeReading, parseRequest, type ParseOptions } from '@/lib/intent/parse-request';
import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { readWithModel } from './sentence-model/read-with-model';
import type { SentenceModel } from './sentence-model/sentence-model';

function loadBundledModel(): SentenceModel {
  return require('./sentence-model/weights.generated.json');
}

/** Parses with the rules, then with the sentence model where canReparse allows it. */
export function parseRequestWithModel(
  text: string,
  options: ParseOptions,
  loadModel: () => SentenceModel = loadBundledModel,
): Intent {
  const intent = parseRequest(text, options);
  if (!canReparse(intent) || text.length > MAX_REQUEST_LENGTH) return intent;
  const sentence = tagSentence(text, options.now, options.language);
  const reading = readWithModel(loadModel(), sentence);
  return reading ? completeReading(sentence, reading) : intent;
}
