import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { FileRow } from '@/components/files/file-row';
import { useFileActions } from '@/components/files/use-file-actions';
import { IconTile } from '@/components/ui/icon-tile';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useRuntime } from '@/contexts/runtime';
import { useTracks } from '@/hooks/use-assistant';
import { useRunAction } from '@/hooks/use-run-action';
import type { ListedFile } from '@/lib/files/file-info';
import type { Query } from '@/lib/history/query';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { PendingReply } from './pending-reply';
import { useHandOff } from './use-hand-off';
import { useOpenButton } from './use-open-button';

const musicTile = <IconTile {...FILE_APPEARANCES.audio} size={HAND_OFF_TILE_SIZE} />;

function MusicAppCard({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const musicQuery = query.intent.musicQuery ?? '';
  const handOff = useHandOff(query, () => phoneTasks.playInMusicApp(musicQuery));
  const openButton = useOpenButton(handOff, 'open-in-new');
  const { hasSucceeded, error } = handOff;
  return (
    <HandOffCard
      appLabel={t('musicApp')}
      doneLabel={hasSucceeded && t('opened')}
      leading={musicTile}
      title={musicQuery || t('music')}
      subtitle={t('noLocalTrack')}
      error={error}
      missingAppText={t('musicAppMissing')}
      buttons={[openButton]}
    />
  );
}

function LocalTracks({ query, tracks }: { query: Query; tracks: ListedFile[] }): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const { openFile, showFileMenu } = useFileActions();
  const runAction = useRunAction();
  const [bestTrack, ...otherTracks] = tracks;
  const { error, runHandOff } = useHandOff(query, async () => openFile(bestTrack));
  const openMusicApp = (): void => runAction(() => phoneTasks.playInMusicApp(query.intent.musicQuery ?? ''));
  return (
    <>
      <HandOffCard
        doneLabel={t('onThisPhone')}
        leading={musicTile}
        title={bestTrack.name}
        error={error}
        buttons={[
          { label: t('musicApp'), variant: 'outlined', onPress: openMusicApp },
          { label: t('play'), icon: 'play-arrow', onPress: runHandOff },
        ]}
      />
      {otherTracks.length > 0 && <SectionHeader title={t('otherMatches')} />}
      <FullBleed>
        {otherTracks.map((track) => (
          <FileRow key={track.path} file={track} onOpen={(file) => openFile(file)} onShowMenu={showFileMenu} />
        ))}
      </FullBleed>
    </>
  );
}

/** Plays the best local match, and turns to the music app when there is none. */
export function MusicReply({ query }: { query: Query }): ReactElement {
  const tracks = useTracks(query.intent.musicQuery);
  if (!tracks.data) return <PendingReply query={tracks} />;
  return tracks.data.length > 0 ? <LocalTracks query={query} tracks={tracks.data} /> : <MusicAppCard query={query} />;
}
