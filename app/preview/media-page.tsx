import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Spinner } from '@/components/ui/spinner';
import { useNativeViews, type PlayerProps } from '@/contexts/native-views';
import { useFileInfo, useFileUri, useThumbnailUri } from '@/hooks/use-file-previews';
import type { FileInfo } from '@/lib/files/file-info';
import { getPreviewKind } from '@/lib/preview/preview-kind';

import { FailedPreview, NoPreview } from './preview-states';

/** Photos are decoded at this multiple of their size on screen: sharp when zoomed, yet bounded for 200 MP. */
const DECODE_SCALE = 2;

export interface Size {
  width: number;
  height: number;
}

function Photo({ file, frame }: { file: FileInfo; frame: Size }): ReactElement {
  const { data: uri } = useFileUri(file.path);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <View style={frame}>
        <FailedPreview path={file.path} />
      </View>
    );
  }
  // The gallery pans a zoomed page within the bounds of the outer view, so that has the photo's own shape.
  return (
    <View
      style={[
        aspectRatio ? fitContainer(aspectRatio, frame) : frame,
        { alignItems: 'center', justifyContent: 'center' },
      ]}
    >
      {!aspectRatio && <Spinner />}
      <Image
        accessible
        accessibilityLabel={file.name}
        source={uri === undefined ? null : { uri }}
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={{
          position: 'absolute',
          width: frame.width * DECODE_SCALE,
          height: frame.height * DECODE_SCALE,
          transform: [{ scale: 1 / DECODE_SCALE }],
        }}
      />
    </View>
  );
}

function VideoPoster({ file, frame }: { file: FileInfo; frame: Size }): ReactElement {
  const uri = useThumbnailUri(file);
  return <Image aria-hidden source={uri ? { uri } : null} contentFit="contain" style={frame} />;
}

interface MediaPageProps {
  path: string;
  frame: Size;
  /** Given to the page on screen only, so that one video is decoded at a time. */
  playerProps?: PlayerProps;
  hasPlaybackFailed?: boolean;
}

export function MediaPage({ path, frame, playerProps, hasPlaybackFailed }: MediaPageProps): ReactElement {
  const { VideoSurface } = useNativeViews();
  const { data: file } = useFileInfo(path);
  if (file && getPreviewKind(file.name) === 'image') return <Photo file={file} frame={frame} />;

  function renderVideo(video: FileInfo): ReactElement {
    if (hasPlaybackFailed) return <FailedPreview path={path} />;
    return playerProps ? <VideoSurface {...playerProps} /> : <VideoPoster file={video} frame={frame} />;
  }

  return (
    <View style={frame}>
      {file === null && <NoPreview path={path} reason="gone" />}
      {file && renderVideo(file)}
    </View>
  );
}
