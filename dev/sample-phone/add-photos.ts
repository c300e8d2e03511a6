import { format } from 'date-fns/format';

import { MIB } from '@/constants/limits';

import { describeStatement, HINDI_BILL, HINDI_ID_CARD, WIFI_DETAILS } from './document-contents';
import { drawPaperPhoto, drawScreenshot } from './draw-document-images';
import { drawPhoto, SCENE_NAMES, type SceneName } from './photo-scenes';
import { Random } from './random';
import { WHATSAPP_DIRECTORY, type SampleWriter } from './sample-writer';

const CAMERA_DIRECTORY = 'internal/DCIM/Camera';
const CHAT_IMAGES_DIRECTORY = `${WHATSAPP_DIRECTORY}/Media/WhatsApp Images`;

interface Album {
  directory: string;
  photoCount: number;
  /** The age in days of the photo at `index`. */
  getDayCount(index: number): number;
  getName(date: Date, index: number): string;
  longEdgePx: number;
  sceneNames?: SceneName[];
  /** The size to which the photo at `index` is padded. Decoders stop at the JPEG end marker. */
  getSizeBytes?(index: number): number;
}

function getCameraName(date: Date): string {
  return `IMG_${format(date, 'yyyyMMdd_HHmmss')}.jpg`;
}

function getChatName(date: Date, index: number): string {
  return `IMG-${format(date, 'yyyyMMdd')}-WA${String(index).padStart(4, '0')}.jpg`;
}

const ALBUMS: Album[] = [
  {
    directory: CAMERA_DIRECTORY,
    photoCount: 72,
    getDayCount: (index) => Math.floor(index ** 2 / 14),
    getName: getCameraName,
    longEdgePx: 1280,
  },
  {
    directory: CHAT_IMAGES_DIRECTORY,
    photoCount: 48,
    getDayCount: (index) => 1 + index * 3,
    getName: getChatName,
    longEdgePx: 640,
  },
  {
    directory: `${CHAT_IMAGES_DIRECTORY}/Sent`,
    photoCount: 12,
    getDayCount: (index) => 2 + index * 9,
    getName: getChatName,
    longEdgePx: 640,
  },
  {
    directory: 'internal/Pictures/Telegram',
    photoCount: 10,
    getDayCount: (index) => 8 + index * 11,
    getName: (date) => `photo_${format(date, 'yyyy-MM-dd_HH-mm-ss')}.jpg`,
    longEdgePx: 640,
  },
  {
    directory: 'internal/Pictures/Goa',
    photoCount: 8,
    getDayCount: () => 370,
    getName: (_, index) => `Goa beach ${index + 1}.jpg`,
    longEdgePx: 960,
    sceneNames: ['beach'],
  },
  {
    directory: 'sd/DCIM/Camera',
    photoCount: 24,
    getDayCount: (index) => 400 + index * 17,
    getName: getCameraName,
    longEdgePx: 960,
  },
  {
    directory: 'sd/Pictures/मनाली यात्रा',
    photoCount: 6,
    getDayCount: () => 610,
    getName: (_, index) => `पहाड़ ${index + 1}.jpg`,
    longEdgePx: 960,
    sceneNames: ['mountains'],
  },
  {
    directory: 'internal/Pictures/Ladakh',
    photoCount: 48,
    getDayCount: () => 821,
    getName: (_, index) => `DSC_${7100 + index}.jpg`,
    longEdgePx: 640,
    sceneNames: ['mountains'],
    getSizeBytes: (index) => Math.round((4 + index / 4) * MIB),
  },
];

async function addAlbum(writer: SampleWriter, album: Album, albumIndex: number): Promise<void> {
  const { directory, photoCount, longEdgePx, sceneNames = SCENE_NAMES } = album;
  const addPhoto = async (index: number): Promise<void> => {
    const seed = albumIndex * 100 + index;
    const date = writer.getDate(album.getDayCount(index), new Random(seed).getNumber(0, 1));
    const [width, height] = index % 5 === 4 ? [longEdgePx * 0.75, longEdgePx] : [longEdgePx, longEdgePx * 0.75];
    const sceneName = sceneNames[(index + albumIndex + Math.floor(index / 6)) % sceneNames.length];
    writer.writeFile(
      `${directory}/${album.getName(date, index)}`,
      await drawPhoto(sceneName, seed, width, height),
      date,
      album.getSizeBytes?.(index),
    );
  };
  await Promise.all(Array.from({ length: photoCount }, (_, index) => addPhoto(index)));
}

/** Camera photos that also exist, byte for byte, in a chat directory or in Download. */
async function addDuplicatePhotos(writer: SampleWriter): Promise<void> {
  for (const [index, sceneName] of SCENE_NAMES.slice(0, 4).entries()) {
    const photo = await drawPhoto(sceneName, 800 + index, 1600, 1200);
    const [takenAt, sentAt] = [writer.getDate(20 + index * 15), writer.getDate(19 + index * 15)];
    writer.writeFile(`${CAMERA_DIRECTORY}/${getCameraName(takenAt)}`, photo, takenAt);
    writer.writeFile(`${CHAT_IMAGES_DIRECTORY}/Sent/${getChatName(sentAt, 90)}`, photo, sentAt);
    if (index === 0) writer.writeFile('internal/Download/Wallpaper.jpg', photo, writer.getDate(14));
  }
}

function addTextImages(writer: SampleWriter): void {
  for (const [dayCount, document] of [
    [3, HINDI_BILL],
    [16, HINDI_ID_CARD],
  ] as const) {
    const date = writer.getDate(dayCount);
    writer.writeFile(`${CAMERA_DIRECTORY}/${getCameraName(date)}`, drawPaperPhoto(document), date);
  }
  const screenshots = [
    describeStatement('Paid to Sharma Kirana', 'Payment done', writer.getDate(1), 'Rs 1,260'),
    WIFI_DETAILS,
    describeStatement('Starlight Cinema', 'Seats booked', writer.getDate(13), 'Rs 720'),
    describeStatement('Tiffin Express', 'Order delivered', writer.getDate(28), 'Rs 385'),
    describeStatement('Prepaid mobile', 'Recharge done', writer.getDate(49), 'Rs 299'),
    describeStatement('Paid to Vikram Joshi', 'Rent paid', writer.getDate(76), 'Rs 18,000'),
  ];
  for (const [index, document] of screenshots.entries()) {
    const date = writer.getDate(1 + 3 * index ** 2);
    const path = `internal/Pictures/Screenshots/Screenshot_${format(date, 'yyyyMMdd-HHmmss')}.png`;
    writer.writeFile(path, drawScreenshot(document), date);
  }
}

export async function addPhotos(writer: SampleWriter): Promise<void> {
  await Promise.all([
    ...ALBUMS.map((album, albumIndex) => addAlbum(writer, album, albumIndex)),
    addDuplicatePhotos(writer),
  ]);
  addTextImages(writer);
  const hiddenPaths = ['DCIM/.thumbnails/1000000421.jpg', 'DCIM/Camera/.trashed-1700000000-IMG_0042.jpg'];
  for (const [index, path] of hiddenPaths.entries()) {
    writer.writeFile(`internal/${path}`, await drawPhoto('city', 850 + index, 320, 240), writer.getDate(30));
  }
}
