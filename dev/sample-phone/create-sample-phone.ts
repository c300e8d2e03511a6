import { MIB } from '@/constants/limits';

import { addArchives } from './add-archives';
import { addClips } from './add-clips';
import { addDocuments } from './add-documents';
import { addPhotos } from './add-photos';
import { Random } from './random';
import { SampleWriter, WHATSAPP_DIRECTORY } from './sample-writer';

/** What Android and other apps leave on a phone. */
function addAppData(writer: SampleWriter): void {
  const random = new Random(1);
  for (const directory of ['WhatsApp Images/Sent', 'WhatsApp Video/Sent']) {
    writer.writeFile(`${WHATSAPP_DIRECTORY}/Media/${directory}/.nomedia`, '', writer.getDate(700));
  }
  const backupPath = `${WHATSAPP_DIRECTORY}/Databases/msgstore.db.crypt14`;
  writer.writeFile(backupPath, random.getBytes(4096), writer.getDate(1, 0), Math.round(86.4 * MIB));
  writer.writeFile(
    'internal/Android/data/org.telegram.messenger/cache/4_5821.tmp',
    random.getBytes(2048),
    writer.getDate(3),
  );
  writer.writeFile('internal/Documents/.drafts.txt', 'Birthday surprise for Rohan: a telescope.\n', writer.getDate(26));
  for (const path of ['internal/Alarms', 'internal/Android/obb', 'internal/Podcasts', 'sd/Download']) {
    writer.createDirectory(path);
  }
}

/** Writes the volumes `internal/` and `sd/` into `outputDirectory`, with dates relative to `now`. */
export async function createSamplePhone(outputDirectory: string, now: Date): Promise<void> {
  const writer = new SampleWriter(outputDirectory, now);
  await Promise.all([addPhotos(writer), addDocuments(writer), addArchives(writer)]);
  addClips(writer);
  addAppData(writer);
  writer.setDirectoryDates();
}
