import type { ReactElement } from 'react';

import { BORDER_WIDTH, HEADER_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { usePlayHaptic } from '@/hooks/use-haptics';

import { Icon, type IconName } from './ui/icon';
import { Row } from './ui/stack';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const VARIANTS = {
  // Five labels share 360 dp, so they do not grow with the font scale.
  primary: { iconSize: 24, textVariant: 'overline', maxFontScale: 1 },
  secondary: { iconSize: 18, textVariant: 'button', maxFontScale: undefined },
} as const;

interface TabListProps<Name extends string> {
  /** `primary` has the icon above the label. `secondary` has it beside the label, and a rule below. */
  variant: keyof typeof VARIANTS;
  /** The tabs, in order. */
  icons: Record<Name, IconName>;
  getLabel(name: Name): string;
  selectedName: string;
  onSelect(name: Name): void;
}

export function TabList<Name extends string>({
  variant,
  icons,
  getLabel,
  selectedName,
  onSelect,
}: TabListProps<Name>): ReactElement {
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const { iconSize, textVariant, maxFontScale } = VARIANTS[variant];
  return (
    <Row role="tablist" align="stretch" style={styles[`${variant}List`]}>
      {(Object.keys(icons) as Name[]).map((name) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={getLabel(name)}
            style={[styles.tab, styles[`${variant}Tab`], isSelected && styles[`${variant}SelectedTab`]]}
            onPress={() => {
              playHaptic('tap');
              onSelect(name);
            }}
          >
            <Icon name={icons[name]} size={iconSize} color={color} />
            <Text
              variant={textVariant}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {getLabel(name)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  label: { letterSpacing: 0 },
  primaryList: { flex: 1 },
  primaryTab: {
    minWidth: 52,
    minHeight: HEADER_HEIGHT,
    gap: 2,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  primarySelectedTab: { backgroundColor: colors.primaryContainer },
  secondaryList: { marginHorizontal: SPACING.md },
  secondaryTab: {
    flexBasis: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: BORDER_WIDTH.card,
    borderColor: colors.outlineVariant,
  },
  secondarySelectedTab: { borderColor: colors.outline },
}));
