import type { NativeViews } from '@/contexts/native-views';

import { PdfPages } from './pdf-pages';
import { AudioOutput, VideoSurface } from './players';

export const browserViews: NativeViews = { VideoSurface, AudioOutput, PdfPages };
