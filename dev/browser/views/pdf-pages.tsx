import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FlatList, Image, StyleSheet, type NativeScrollEvent } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { PdfPagesProps } from '@/contexts/native-views';
import { useRuntime } from '@/contexts/runtime';
import type { FilePreviewsStandIn } from '@/dev/stand-ins/preview/file-previews';
import { hasErrorCode } from '@/lib/errors';

function usePdfStandIn(): FilePreviewsStandIn {
  return useRuntime().services.filePreviews as FilePreviewsStandIn;
}

interface PdfPageProps extends Pick<PdfPagesProps, 'path' | 'password'> {
  pageIndex: number;
  aspectRatio: number;
}

function PdfPage({ path, password, pageIndex, aspectRatio }: PdfPageProps): ReactElement {
  const standIn = usePdfStandIn();
  const { data: uri } = useQuery({
    queryKey: ['pdfPage', path, pageIndex],
    queryFn: () => standIn.getPdfPageUri(path, pageIndex, password),
    gcTime: 0,
  });
  return <Image testID={uri && `pdf-page-${pageIndex + 1}`} source={{ uri }} style={{ width: '100%', aspectRatio }} />;
}

/** Shows the pages as images that pdf.js draws in the Node stand-in. */
export function PdfPages({ path, password, onPageChange, onError }: PdfPagesProps): ReactElement {
  const standIn = usePdfStandIn();
  const [pageRatios, setPageRatios] = useState<number[]>([]);

  const showPages = useEffectEvent((ratios: number[]) => {
    setPageRatios(ratios);
    onPageChange(1, ratios.length);
  });
  const reportError = useEffectEvent((error: unknown) =>
    onError(hasErrorCode(error, 'pdf_locked') ? 'pdf_locked' : 'file_undecodable'),
  );
  useEffect(() => {
    standIn.listPdfPageRatios(path, password).then(showPages, reportError);
  }, [standIn, path, password]);

  function reportPage({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const centreRatio = (contentOffset.y + layoutMeasurement.height / 2) / contentSize.height;
    onPageChange(Math.ceil(centreRatio * pageRatios.length), pageRatios.length);
  }

  return (
    <FlatList
      data={pageRatios}
      initialNumToRender={2}
      renderItem={({ item, index }) => <PdfPage path={path} password={password} pageIndex={index} aspectRatio={item} />}
      onScroll={({ nativeEvent }) => reportPage(nativeEvent)}
      contentContainerStyle={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { gap: SPACING.sm } });
