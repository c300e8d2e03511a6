import type { TextVariant } from '@/constants/typography';

/** The layout properties that mean the same in Android's LinearLayout and in Yoga. */
export interface BoxStyle {
  flex?: number;
  flexDirection?: 'row' | 'column';
  alignItems?: 'center';
  justifyContent?: 'center';
  width?: number | 'match_parent';
  height?: number | 'match_parent';
  padding?: number;
  paddingHorizontal?: number;
  paddingRight?: number;
  paddingBottom?: number;
  marginVertical?: number;
  borderRadius?: number;
  backgroundColor?: string;
}

export interface WidgetLink {
  url: string;
  /** Read by a screen reader. */
  label: string;
}

/** A widget's layout as data. The launcher and the preview in Settings each draw it with their own views. */
export type WidgetNode =
  | { kind: 'box'; style: BoxStyle; link?: WidgetLink; children: WidgetNode[] }
  | { kind: 'text'; text: string; variant: TextVariant; color: string }
  | { kind: 'svg'; svg: string; size: number };
