import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Padded } from '@/components/ui/screen';
import { BORDER_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

/** The controls below a list, with a rule that the rows scroll under. */
export function ListFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Padded>{children}</Padded>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: BORDER_WIDTH.rule, borderColor: colors.outline, backgroundColor: colors.background },
}));
