import fs from 'node:fs';

import { GIB } from '@/constants/limits';
import { HINDI_BILL, HINDI_ID_CARD } from '@/dev/sample-phone/document-contents';
import { drawPaperPhoto } from '@/dev/sample-phone/draw-document-images';
import type { Scenario } from '@/dev/scenarios/scenario';
import { installTiers } from '@/dev/stand-ins/models/install-tiers';
import type { SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

import { SCENARIOS as CORE_SCENARIOS } from './core';

const MARKERS_PATH = `${INTERNAL_ROOT}/.shared-ai-models/apps`;

/** Photos get no OCR, which takes minutes for the whole sample phone. Documents are read as usual. */
function skipPhotos({ services: { textRecognizer } }: SimulatedPhone): void {
  textRecognizer.measureTextCoverage = async () => 0;
  textRecognizer.recognizeText = async () => '';
}

export const SCENARIOS: Record<string, Scenario> = {
  offline: ({ services }) => services.connectionMonitor.setConnectionType('none'),
  'mobile-data': ({ services }) => services.connectionMonitor.setConnectionType('metered'),
  'little-memory': ({ services }) => {
    services.deviceSensors.memory.totalBytes = 5.5 * GIB;
  },
  'basic-ready': (phone) => installTiers(phone, 'basic'),
  'standard-ready': (phone) => {
    phone.services.languageModel.wordDelayMs = 60;
    return installTiers(phone, 'basic', 'standard');
  },
  'skip-photos': skipPhotos,
  'only-paper-photos': async (phone) => {
    await CORE_SCENARIOS['empty-phone'](phone);
    const cameraDirectory = phone.storage.resolveHostPath(`${INTERNAL_ROOT}/DCIM/Camera`);
    fs.mkdirSync(cameraDirectory, { recursive: true });
    fs.writeFileSync(`${cameraDirectory}/IMG_20250314.jpg`, await drawPaperPhoto(HINDI_BILL));
    fs.writeFileSync(`${cameraDirectory}/IMG_20250315.jpg`, await drawPaperPhoto(HINDI_ID_CARD));
  },
  'stalled-reply': ({ services }) => {
    services.languageModel.maxWordCount = 12;
  },
  'sibling-model': async (phone) => {
    const { fileSystem, fileWriter } = phone.services;
    await installTiers(phone, 'basic');
    const ownPath = `${MARKERS_PATH}/app.almari.files.json`;
    const marker = { ...JSON.parse(await fileSystem.readTextFile(ownPath)), appName: 'Almari Player' };
    await fileSystem.writeTextFile(`${MARKERS_PATH}/app.almari.player.json`, JSON.stringify(marker));
    await fileWriter.deletePaths([ownPath]);
  },
};
