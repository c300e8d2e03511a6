import type { ComponentType, Ref } from 'react';

import { createRequiredContext } from './create-required-context';

export interface PlaybackStatus {
  isPlaying: boolean;
  positionSeconds: number;
  /** 0 until it is known. */
  durationSeconds: number;
}

export interface PlayerHandle {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
}

/** A player without controls. It stops when it unmounts. */
export interface PlayerProps {
  ref: Ref<PlayerHandle>;
  uri: string;
  startsPlaying: boolean;
  onStatusChange(status: PlaybackStatus): void;
  onError(): void;
}

export interface PdfPagesProps {
  path: string;
  password?: string;
  /** Also called for the first page, once the document has opened. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(code: 'pdf_locked' | 'file_undecodable'): void;
}

/** Views that only a phone can draw. Each entry point hands its own to App. */
export interface NativeViews {
  /** Fills its parent. */
  VideoSurface: ComponentType<PlayerProps>;
  /** Draws nothing. */
  AudioOutput: ComponentType<PlayerProps>;
  /** Fills its parent and scrolls. */
  PdfPages: ComponentType<PdfPagesProps>;
}

export const [NativeViewsContext, useNativeViews] = createRequiredContext<NativeViews>('NativeViewsContext');
