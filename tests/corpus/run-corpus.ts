// Usage: npm run test:corpus -- DATA_DIRECTORY [SUITE...]
// Each SUITE.corpus.ts exports checkCorpus(dataDirectory), which prints its figures and throws on a failure.
import fs from 'node:fs';
import nodePath from 'node:path';

const SUITE_SUFFIX = '.corpus.ts';

async function runCorpus([dataDirectory, ...requestedSuites]: string[]): Promise<void> {
  if (!dataDirectory) throw new Error('Expected DATA_DIRECTORY, which holds archives/, requests/ and models/');
  const allSuites = fs
    .readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(SUITE_SUFFIX))
    .map((fileName) => nodePath.basename(fileName, SUITE_SUFFIX));
  for (const suiteName of requestedSuites.length > 0 ? requestedSuites : allSuites) {
    console.log(`# ${suiteName}`);
    const { checkCorpus } = await import(nodePath.join(__dirname, `${suiteName}${SUITE_SUFFIX}`));
    await checkCorpus(nodePath.resolve(dataDirectory));
  }
}

runCorpus(process.argv.slice(2)).catch((error) => {
  console.error(error);
  process.exit(1);
});
