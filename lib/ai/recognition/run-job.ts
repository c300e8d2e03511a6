import type { FileIndex } from '@/lib/file-index/file-index';
import type { RecognizedContent } from '@/lib/file-index/recognized-content';
import { hasSameSizeAndMtime } from '@/lib/files/file-info';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { classifyDocument } from './classify-document';
import { getContentFormat } from './content-format';
import type { ContentReader } from './content-reader';
import { JOB_STAGES, type JobQueue, type JobStage, type RecognitionJob } from './job-queue';
import { isFileFault } from './read-text';

export const MAX_INDEXED_PAGE_COUNT = 100;
export const MIN_TEXT_COVERAGE = 0.015;
/** An attempt is recorded before it starts, so a file that crashes a native decoder is skipped after this many. */
const MAX_ATTEMPT_COUNT = 3;
/** An image with more text than this is a document, and a photo label would be noise. */
const MAX_LABELLED_TEXT_LENGTH = 200;

export interface JobContext extends Pick<CoreRuntime, 'services' | 'storageMonitor'> {
  fileIndex: FileIndex;
  jobQueue: JobQueue;
  contentReader: ContentReader;
  signal: AbortSignal;
}

/** Returns false, and stores nothing, when the file was moved or edited while it was being read. */
async function storeContent(
  { fileIndex }: JobContext,
  { file }: RecognitionJob,
  content: RecognizedContent,
): Promise<boolean> {
  const indexedFile = await fileIndex.getFile(file.path);
  if (!indexedFile || !hasSameSizeAndMtime(indexedFile, file)) return false;
  return fileIndex.setRecognizedContent(file.path, content);
}

async function screenImage({ services }: JobContext, { file }: RecognitionJob): Promise<JobStage> {
  const textCoverage = await services.textRecognizer.measureTextCoverage(file.path);
  return textCoverage >= MIN_TEXT_COVERAGE ? JOB_STAGES.likelyText : JOB_STAGES.unlikelyText;
}

async function readFile(context: JobContext, job: RecognitionJob): Promise<JobStage> {
  const { contentReader, signal } = context;
  const { file } = job;
  const { text, isTruncated } = await contentReader.readText(file, { maxPageCount: MAX_INDEXED_PAGE_COUNT, signal });
  const isPhoto = getContentFormat(file.name) === 'image' && text.length <= MAX_LABELLED_TEXT_LENGTH;
  const labels = isPhoto ? await contentReader.readLabelWords(file.path) : [];
  const isStored = await storeContent(context, job, { text: text || null, labels, docKind: classifyDocument(text) });
  if (!isStored) return job.stage;
  return isTruncated ? JOB_STAGES.truncated : JOB_STAGES.read;
}

/** The empty content makes the index queue the file again when it is edited. */
async function recordFailure({ fileIndex }: JobContext, { file }: RecognitionJob): Promise<JobStage> {
  await fileIndex.setRecognizedContent(file.path, { text: null, labels: [], docKind: null });
  return JOB_STAGES.failed;
}

async function attemptJob(context: JobContext, job: RecognitionJob): Promise<JobStage> {
  try {
    return await (job.stage === JOB_STAGES.unscreened ? screenImage(context, job) : readFile(context, job));
  } catch (error) {
    if (!isFileFault(error)) throw error;
    const { hasAllFilesAccess, volumes } = await context.storageMonitor.refreshState();
    const isReachable = hasAllFilesAccess && findVolumeOfPath(volumes, job.file.path);
    const isStillIndexed = isReachable && (await context.fileIndex.getFile(job.file.path));
    return isStillIndexed ? recordFailure(context, job) : job.stage;
  }
}

/** Takes `job` one stage further and returns that stage. It rejects only for a fault that is not the file's. */
export async function runJob(context: JobContext, job: RecognitionJob): Promise<JobStage> {
  const { jobQueue } = context;
  await jobQueue.updateJob(job, job.stage, job.attemptCount + 1);
  try {
    const stage = await (job.attemptCount < MAX_ATTEMPT_COUNT ? attemptJob(context, job) : recordFailure(context, job));
    if (stage !== job.stage) await jobQueue.updateJob(job, stage);
    return stage;
  } catch (error) {
    await jobQueue.updateJob(job, job.stage, job.attemptCount);
    throw error;
  }
}
