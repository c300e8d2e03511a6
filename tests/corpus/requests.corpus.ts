import assert from 'node:assert';

import { SENTENCE_LANGUAGES } from '@/constants/languages';
import { parseRequestWithModel } from '@/lib/ai/parse-request-with-model';
import { groupBy } from '@/lib/collections';
import { parseRequest } from '@/lib/intent/parse-request';
import { isHeldOut, readCorpusCases, type RequestCase } from '@/training/request-cases';
import { scoreCases } from '@/training/score-cases';
import { trainSentenceModel } from '@/training/train-sentence-model';

const KEYWORD_GROUP = 'keyword languages';

function getLanguageGroup({ language }: RequestCase): string {
  return SENTENCE_LANGUAGES.find((sentenceLanguage) => sentenceLanguage === language) ?? KEYWORD_GROUP;
}

/** Prints counts only, so that a run does not reveal the held-out cases. */
function checkPassRate(label: string, cases: RequestCase[], parseText: typeof parseRequest, minPassRate: number): void {
  const { passRate, unsafeTexts } = scoreCases(cases, parseText);
  console.log(`${label}: ${(100 * passRate).toFixed(1)}% of ${cases.length}, ${unsafeTexts.length} unsafe`);
  assert.equal(unsafeTexts.length, 0, `${label} has unsafe results`);
  assert.ok(passRate >= minPassRate, `passRate ${passRate} of ${label} is below ${minPassRate}`);
}

export function checkCorpus(dataDirectory: string): void {
  const { fileCases, publicCases } = readCorpusCases(dataDirectory);
  checkPassRate('rules, file requests', fileCases, parseRequest, 0.97);
  for (const [group, cases] of groupBy(publicCases, getLanguageGroup)) {
    checkPassRate(`rules, public, ${group}`, cases, parseRequest, group === KEYWORD_GROUP ? 0.8 : 0.9);
  }

  const heldOutFileCases = fileCases.filter(isHeldOut);
  const heldOutPublicCases = publicCases.filter(isHeldOut);
  checkPassRate('rules, held-out file requests', heldOutFileCases, parseRequest, 0.92);
  checkPassRate('rules, held-out public', heldOutPublicCases, parseRequest, 0.88);

  // The bundled weights were trained on every case, so the held-out half is measured with a model that has not seen it.
  const model = trainSentenceModel([...fileCases, ...publicCases].filter((testCase) => !isHeldOut(testCase)));
  const parseWithModel: typeof parseRequest = (text, options) => parseRequestWithModel(text, options, () => model);
  checkPassRate('with model, held-out file requests', heldOutFileCases, parseWithModel, 0.95);
  checkPassRate('with model, held-out public', heldOutPublicCases, parseWithModel, 0.93);
}
