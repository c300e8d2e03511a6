// Usage: node --import tsx run-slow-move.ts PHONE_DIRECTORY. Moves Download to the SD card, for a test to kill.
import { MIB } from '@/constants/limits';
import { createSimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { INTERNAL_ROOT, SD_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { createRuntime } from '@/lib/runtime/runtime';

async function runSlowMove(phoneDirectory: string): Promise<void> {
  const { services } = createSimulatedPhone({
    stateDirectory: `${phoneDirectory}/state`,
    internalDirectory: `${phoneDirectory}/internal`,
    sdDirectory: `${phoneDirectory}/sd`,
  });
  services.fileWriter.bytesPerSecond = 4 * MIB;
  services.fileWriter.onCopyChunk = (_copy, offsetBytes) => {
    if (offsetBytes >= 2 * MIB) process.send?.('copying');
  };
  const { operationEngine } = await createRuntime(services);
  await operationEngine.runOperation({
    kind: 'move',
    sourcePaths: [`${INTERNAL_ROOT}/Download`],
    destinationDirectory: SD_ROOT,
  });
}

void runSlowMove(process.argv[2]);
