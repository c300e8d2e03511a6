import fs from 'node:fs';
import nodePath from 'node:path';

import { format } from 'date-fns/format';

import { MIB } from '@/constants/limits';

import { WHATSAPP_DIRECTORY, type SampleWriter } from './sample-writer';

const ID3V1_TAG_BYTES = 128;
const BOX_HEADER_BYTES = 8;
const AUDIOBOOK_PART_COUNT = 24;

type ClipName = 'beach' | 'city' | 'mountains' | 'balloons';

function readClip(fileName: string): Buffer {
  return fs.readFileSync(nodePath.join(__dirname, 'clips', fileName));
}

/** Extends a clip to `sizeMib` with a `free` box, which players skip. Its header makes each size a distinct content. */
function addVideo(writer: SampleWriter, path: string, clipName: ClipName, sizeMib: number, modifiedAt: Date): void {
  const clip = readClip(`${clipName}.mp4`);
  const sizeBytes = Math.round(sizeMib * MIB);
  const boxHeader = Buffer.alloc(BOX_HEADER_BYTES);
  boxHeader.writeUInt32BE(sizeBytes - clip.length);
  boxHeader.write('free', 4);
  writer.writeFile(path, Buffer.concat([clip, boxHeader]), modifiedAt, sizeBytes);
}

function addVideos(writer: SampleWriter): void {
  const getCameraPath = (date: Date): string => `internal/DCIM/Camera/VID_${format(date, 'yyyyMMdd_HHmmss')}.mp4`;
  const getChatPath = (date: Date): string =>
    `${WHATSAPP_DIRECTORY}/Media/WhatsApp Video/VID-${format(date, 'yyyyMMdd')}-WA0002.mp4`;
  const videos: [path: string | ((date: Date) => string), clipName: ClipName, sizeMib: number, dayCount: number][] = [
    [getCameraPath, 'balloons', 18.4, 1],
    [getCameraPath, 'beach', 212, 34],
    [getCameraPath, 'city', 96.5, 88],
    [getCameraPath, 'mountains', 31.2, 150],
    [getChatPath, 'city', 4.2, 2],
    [getChatPath, 'mountains', 58.3, 17],
    [getChatPath, 'beach', 12.6, 41],
    [getChatPath, 'balloons', 74.8, 102],
    [`${WHATSAPP_DIRECTORY}/Media/WhatsApp Video/Sent/VID-20240817-WA0011.mp4`, 'beach', 12.6, 40],
    ['internal/Download/Himalaya documentary.mp4', 'mountains', 60, 22],
    ['internal/Movies/Goa sunset.mp4', 'beach', 8.1, 368],
    ['internal/Movies/Telegram/Diwali lights.mp4', 'city', 22.7, 70],
    ['internal/Movies/Ladakh/Khardung La 4K.mp4', 'mountains', 3480, 820],
    ['internal/Movies/Ladakh/Pangong Lake 4K.mp4', 'beach', 2970, 821],
    ['internal/Movies/Ladakh/Hemis festival 4K.mp4', 'balloons', 2610, 822],
    ['internal/Movies/Ladakh/Leh by night 4K.mp4', 'city', 1890, 823],
    ['sd/Movies/Balloon festival.mp4', 'balloons', 340, 450],
    ['sd/Movies/शादी का वीडियो.mp4', 'city', 148, 720],
  ];
  for (const [path, clipName, sizeMib, dayCount] of videos) {
    const date = writer.getDate(dayCount);
    addVideo(writer, typeof path === 'string' ? path : path(date), clipName, sizeMib, date);
  }
}

function addAudio(writer: SampleWriter): void {
  const melody = readClip('melody.mp3');
  const tracks: [path: string, dayCount: number][] = [
    ['internal/Music/Monsoon Raga.mp3', 10],
    ['internal/Music/Morning Walk.mp3', 58],
    ['internal/Music/सुबह का भजन.mp3', 115],
    ['internal/Music/Frühlingslied.mp3', 200],
    ['internal/Music/Chanson d’été.mp3', 230],
    ['internal/Download/German lesson 12.mp3', 4],
    ['internal/Ringtones/Bells.mp3', 600],
    [`${WHATSAPP_DIRECTORY}/Media/WhatsApp Audio/AUD-${format(writer.getDate(5), 'yyyyMMdd')}-WA0004.mp3`, 5],
    ['sd/Music/Road trip/Highway Song.mp3', 480],
    ['sd/Music/Road trip/Night Train.mp3', 480],
  ];
  for (const [path, dayCount] of tracks) {
    // The title tag makes the content of each track distinct.
    const tag = Buffer.alloc(ID3V1_TAG_BYTES);
    tag.write(`TAG${nodePath.basename(path, '.mp3')}`, 0, 33);
    writer.writeFile(path, Buffer.concat([melody, tag]), writer.getDate(dayCount));
  }
}

function addAudiobook(writer: SampleWriter): void {
  const melody = readClip('melody.mp3');
  for (let partNumber = 1; partNumber <= AUDIOBOOK_PART_COUNT; partNumber++) {
    const path = `internal/Music/Audiobook/Panchatantra ${partNumber}.mp3`;
    writer.writeFile(path, melody, writer.getDate(760), Math.round((48 - partNumber / 4) * MIB));
  }
}

export function addClips(writer: SampleWriter): void {
  addVideos(writer);
  addAudio(writer);
  addAudiobook(writer);
}
