import { bindValues, matchAny, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { AudioKind } from '@/lib/files/file-filters';

import { foldName } from './name-keys';

/** Substrings of a directory's lower-case path without spaces, hyphens and underscores. */
const PATH_MARKERS = {
  calls: ['/call/', '/calls/', 'callrec', '/phonerecord/', '/recordedcalls/'],
  voiceNotes: ['voicenotes/', 'voicemessages/'],
  recorders: ['/recordings/', '/record/', 'recorder/', '/voicerecordings/', '/voicememos/', '/sounds/'],
  chatApps: ['whatsapp', 'telegram'],
  otherAudio: ['/ringtones/', '/notifications/', '/alarms/', '/podcasts/', '/audiobook/', '/audiobooks/'],
  screenRecorders: ['screenrecord'],
};

/** How the screen recorders of Android and of the phone makers start a folded file name. */
const SCREEN_RECORDING_PREFIXES = ['screen record', 'screenrecord', 'screen 20', 'record 20', 'svid 20'];

function matchPathMarkers(markers: string[]): SqlFragment {
  const compactKey = sql`replace(replace(replace(path_key, ' ', ''), '-', ''), '_', '')`;
  const condition = matchAny(markers.map((marker) => sql`instr(${compactKey}, ${marker})`));
  return sql`files.directory_id IN (SELECT id FROM directories WHERE ${condition})`;
}

function matchExtensions(...extensions: string[]): SqlFragment {
  return matchAny(extensions.map((extension) => sql`files.folded_name LIKE ${`% ${extension} `}`));
}

/** Returns the condition on `files` that holds for audio of one of `audioKinds`, and for every other category. */
export function matchAudioKinds(audioKinds: AudioKind[]): SqlFragment {
  const audioKind = sql`CASE
    WHEN ${matchPathMarkers(PATH_MARKERS.calls)} THEN 'call_recording'
    WHEN ${matchPathMarkers(PATH_MARKERS.voiceNotes)} OR files.folded_name LIKE ' ptt % opus ' THEN 'voice_note'
    WHEN ${matchPathMarkers(PATH_MARKERS.chatApps)} AND ${matchExtensions('opus', 'ogg', 'oga')} THEN 'voice_note'
    WHEN ${matchPathMarkers(PATH_MARKERS.recorders)} OR ${matchExtensions('amr', 'awb')} THEN 'voice_memo'
    WHEN ${matchPathMarkers(PATH_MARKERS.otherAudio)} THEN 'other'
    ELSE 'music' END`;
  return sql`(files.category != 'audio' OR ${audioKind} IN (${bindValues(audioKinds)}))`;
}

/** Returns the condition on `files` that holds for screen recordings, and for every category other than video. */
export function matchScreenRecordings(): SqlFragment {
  const hasPrefix = matchAny(SCREEN_RECORDING_PREFIXES.map((prefix) => sql`files.folded_name LIKE ${` ${prefix}%`}`));
  return sql`(files.category != 'video' OR ${hasPrefix} OR ${matchPathMarkers(PATH_MARKERS.screenRecorders)})`;
}

/** Returns the condition on `directories` that holds in and below each directory whose name is `directoryName`. */
export function matchNamedSubtrees(directoryName: string): SqlFragment {
  return sql`id IN (WITH RECURSIVE subtree (id) AS (
    SELECT id FROM directories WHERE folded_name = ${foldName(directoryName)} AND parent_id IS NOT NULL
    UNION SELECT child.id FROM subtree JOIN directories AS child ON child.parent_id = subtree.id
  ) SELECT id FROM subtree)`;
}
