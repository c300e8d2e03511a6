import type { ConfigPlugin } from 'expo/config-plugins';

import { withSourcePatches, type SourcePatch } from './patch-source';

const NEXT_METHOD = '    private int getPdfPageCount(File pdfFile) throws IOException {';

export const PDF_CLOSE_PATCH: SourcePatch = {
  sourcePath: 'react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java',
  original: NEXT_METHOD,
  replacement: `    // Almari: waits for the tile that is being rendered. The handler is package-private in AndroidPdfViewer.
    @Override
    public void recycle() {
        try {
            java.lang.reflect.Field handlerField = PDFView.class.getDeclaredField("renderingHandler");
            handlerField.setAccessible(true);
            Handler tileHandler = (Handler) handlerField.get(this);
            if (tileHandler != null) {
                java.util.concurrent.Semaphore idleSignal = new java.util.concurrent.Semaphore(0);
                tileHandler.removeCallbacksAndMessages(null);
                if (tileHandler.post(() -> idleSignal.release())) idleSignal.acquireUninterruptibly();
            }
        } catch (ReflectiveOperationException exception) {
            throw new IllegalStateException("PDFView.renderingHandler is not accessible", exception);
        }
        super.recycle();
    }

${NEXT_METHOD}`,
};

/**
 * react-native-pdf closes a document while its render thread still uses it, so leaving a PDF during a scroll can end the
 * process with SIGSEGV: https://github.com/wonday/react-native-pdf/issues/1041
 */
const withSafePdfClose: ConfigPlugin = (config) => withSourcePatches(config, [PDF_CLOSE_PATCH]);

export default withSafePdfClose;
