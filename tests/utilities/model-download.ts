import type { ServerResponse } from 'node:http';

import type { ModelFile } from '@/data/model-catalog';
import { startLoopbackServer } from '@/dev/stand-ins/models/model-server';
import { computeSha256 } from '@/dev/stand-ins/sha256';
import { SharedModelDirectory } from '@/lib/ai/models/shared-model-directory';

import { createTestPhone, INTERNAL_ROOT } from './test-phone';

export const MODEL_BYTES = Buffer.from(Array.from({ length: 100_000 }, (_item, index) => index % 251));
export const HALF_BYTE_COUNT = MODEL_BYTES.length / 2;
export const MODELS_PATH = `${INTERNAL_ROOT}/.shared-ai-models`;

export type Responder = (response: ServerResponse, offsetBytes: number) => void;

export const sendRange: Responder = (response, offsetBytes) =>
  response.writeHead(206).end(MODEL_BYTES.subarray(offsetBytes));

export const sendHalfAndStall: Responder = (response) =>
  response.writeHead(206, { 'Content-Length': MODEL_BYTES.length }).write(MODEL_BYTES.subarray(0, HALF_BYTE_COUNT));

/** Returns a phone whose Basic tier is one file on a loopback server, which answers with `server.respond`. */
export async function createDownloadPhone() {
  const phone = await createTestPhone();
  const server = { respond: sendRange, requestedOffsets: [] as number[] };
  const { baseUrl, closeServer } = await startLoopbackServer((request, response) => {
    const offsetBytes = Number(/^bytes=(\d+)-$/.exec(request.headers.range ?? '')?.[1]);
    server.requestedOffsets.push(offsetBytes);
    server.respond(response, offsetBytes);
  });
  phone.addDisposer(closeServer);

  const sha256 = computeSha256(MODEL_BYTES);
  const file: ModelFile = {
    role: 'ocr',
    name: 'model.bin',
    url: `${baseUrl}/model.bin`,
    sizeBytes: MODEL_BYTES.length,
    sha256,
  };
  const catalog = await phone.services.modelSource.getCatalog();
  phone.services.modelSource.customCatalog = { ...catalog, basic: { ...catalog.basic, files: [file] } };
  const directory = new SharedModelDirectory(phone.services, INTERNAL_ROOT);
  return {
    phone,
    server,
    file,
    modelPath: directory.getFilePath(file),
    getPartialBytes: () => directory.getSizeBytes(directory.getPartialPath(file)),
    partialPath: directory.getPartialPath(file),
  };
}
