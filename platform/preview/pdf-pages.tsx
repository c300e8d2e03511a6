import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import { SPACING } from '@/constants/theme';
import type { PdfPagesProps } from '@/contexts/native-views';
import { createThemedStyles } from '@/contexts/theme';
import { convertPathToUri } from '@/lib/files/paths';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

export function PdfPages({ path, password, onPageChange, onError }: PdfPagesProps): ReactElement {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri: convertPathToUri(path) }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={SPACING.sm}
      renderActivityIndicator={() => <></>}
      onPageChanged={onPageChange}
      // The library gives no error code. PdfView.java sends this text for a missing or wrong password.
      onError={({ message }) => onError(message.startsWith('Password required') ? 'pdf_locked' : 'file_undecodable')}
      style={styles.pages}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ pages: { flex: 1, backgroundColor: colors.outlineVariant } }));
