import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { shallow } from 'zustand/shallow';

import { Touchable } from '@/components/ui/touchable';
import { usePlayHaptic } from '@/hooks/use-haptics';
import type { ListedFile } from '@/lib/files/file-info';

const LONG_PRESS_MS = 400;

/** The props that a row and a tile share. Both are memoised, so a list should pass stable callbacks. */
export interface FileItemProps {
  file: ListedFile;
  /** Defined while a selection is active: the item is then a checkbox, and a press calls `onToggle`. */
  isSelected?: boolean;
  /** Replaces the document kind of a row and the size of a tile. */
  badgeLabel?: string;
  /** Defaults to `isSelected`. */
  isHighlighted?: boolean;
  onOpen(file: ListedFile): void;
  /** Also called on a long press. */
  onToggle?(file: ListedFile): void;
  onShowMenu?(file: ListedFile): void;
}

/** The comparison for `memo`. A refresh or a new search returns equal files as new objects. */
export function areItemPropsEqual(previous: FileItemProps, next: FileItemProps): boolean {
  return shallow(previous.file, next.file) && shallow({ ...previous, file: null }, { ...next, file: null });
}

interface FileTouchableProps extends FileItemProps {
  /** Read by a screen reader after the name. */
  description: string;
  containerStyle?: StyleProp<ViewStyle>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A Pressable that has a long-press handler does not report the release of a long press as a press.
function ignoreLongPress(): void {}

/** The press, long press and screen reader actions of a file. */
export function FileTouchable({
  file,
  isSelected,
  onOpen,
  onToggle,
  onShowMenu,
  description,
  containerStyle,
  style,
  children,
}: FileTouchableProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  const isSelecting = isSelected !== undefined;
  const longPress = Gesture.LongPress()
    .enabled(onToggle !== undefined)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      playHaptic('longPress');
      onToggle?.(file);
    });
  const actions = [
    { name: 'longpress', label: t('select'), handler: isSelecting ? undefined : onToggle },
    { name: 'open', label: t('open'), handler: isSelecting ? onOpen : undefined },
    { name: 'menu', label: t('moreActionsFor', { name: file.name }), handler: isSelecting ? undefined : onShowMenu },
  ].filter((action) => action.handler);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find((action) => action.name === nativeEvent.actionName)?.handler?.(file);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={file.name}
      accessibilityHint={description}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runAccessibilityAction}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onToggle && ignoreLongPress}
      onPress={() => (isSelecting ? onToggle?.(file) : onOpen(file))}
      style={[styles.touchable, containerStyle]}
    >
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={style}>
          {children}
        </View>
      </GestureDetector>
    </Touchable>
  );
}

// It overrides the hover tint, which react-native-web never clears once the role has changed under the pointer.
const styles = StyleSheet.create({ touchable: { backgroundColor: 'transparent' } });
