import { PdfPages } from './pdf-pages';
import { AudioOutput, VideoSurface } from './players';

import type { NativeViews } from '@/contexts/native-views';

export const androidViews: NativeViews = { VideoSurface, AudioOutput, PdfPages };
