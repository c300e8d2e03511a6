import fs from 'node:fs';
import nodePath from 'node:path';
import { compileFunction } from 'node:vm';

import { requireOutsideJest } from '@/dev/require-outside-jest';

type LiteRt = typeof import('@litertjs/core');

let liteRtPromise: Promise<LiteRt> | undefined;

/** LiteRT.js targets browsers; it loads in Node when the globals of a web worker exist. */
async function startLiteRt(): Promise<LiteRt> {
  const liteRt: typeof import('@litertjs/core') = requireOutsideJest('@litertjs/core');
  const wasmDirectory = nodePath.join(require.resolve('@litertjs/core'), '../../wasm');
  function importScripts(scriptPath: string): void {
    const source = `${fs.readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`;
    Object.assign(globalThis, {
      ModuleFactory: compileFunction(source, ['require', '__dirname'])(require, wasmDirectory),
      Module: { wasmBinary: fs.readFileSync(scriptPath.replace(/\.js$/, '.wasm')), printErr: () => undefined },
    });
  }
  Object.assign(globalThis, { self: globalThis, importScripts });
  await liteRt.loadLiteRt(wasmDirectory);
  Reflect.deleteProperty(globalThis, 'importScripts');
  return liteRt;
}

export function loadLiteRt(): Promise<LiteRt> {
  return (liteRtPromise ??= startLiteRt());
}
