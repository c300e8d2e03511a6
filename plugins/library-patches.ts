// Changes to library sources for which the library has no option.

export interface SourcePatch {
  /** Relative to node_modules. */
  sourcePath: string;
  /** Must occur exactly once. */
  original: string;
  /** Must not occur in the unpatched file: its presence marks the patch as applied. */
  replacement: string;
}

const PDF_VIEW_PATH = 'react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java';
const SPEECH_DIRECTORY = 'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition';

/** The calls that write a prompt, a reply, a transcript or the path of a viewed file to logcat. */
export const LOGGING_PATCHES: SourcePatch[] = [
  {
    sourcePath: 'llama.rn/cpp/rn-completion.cpp',
    original: 'LOG_INFO("%s\\n", ss.str().c_str());',
    replacement: '/* Almari: prompt tokens are not logged. */',
  },
  {
    sourcePath: 'llama.rn/cpp/rn-completion.cpp',
    original:
      'tokens_to_str(parent_ctx->ctx, embd.cbegin() + n_past, embd.cend()).c_str()\n            );\n            // Trim embd',
    replacement: '"(Almari: prompt text is not logged)"\n            );\n            // Trim embd',
  },
  {
    sourcePath: 'llama.rn/cpp/common/chat.cpp',
    original: 'effective_input.substr(result.end).c_str());',
    replacement: '"(Almari: reply text is not logged)");',
  },
  {
    sourcePath: `${SPEECH_DIRECTORY}/ExpoSpeechService.kt`,
    original: 'Log.d("ExpoSpeechService", message)',
    replacement: '// Almari: recognised text is not logged.',
  },
  {
    sourcePath: PDF_VIEW_PATH,
    original: 'Log.d("PdfView", str);',
    replacement: '// Almari: the path of the document is not logged.',
  },
];

/** expo-speech-recognition leaves an empty cache file after each continuous session, and the wake phrase runs many. */
const SPEECH_CACHE_PATCH: SourcePatch = {
  sourcePath: `${SPEECH_DIRECTORY}/ExpoAudioRecorder.kt`,
  original: 'tempFileOutputStream.close()',
  replacement: 'tempFileOutputStream.close()\n        if (outputFilePath == null) tempPcmFile.delete()',
};

const PAGE_COUNT_SIGNATURE = '    private int getPdfPageCount(File pdfFile) throws IOException {';

/**
 * react-native-pdf closes a document while its render thread still uses it, so leaving a PDF during a scroll can end the
 * process with SIGSEGV: https://github.com/wonday/react-native-pdf/issues/1041
 */
const PDF_CLOSE_PATCH: SourcePatch = {
  sourcePath: PDF_VIEW_PATH,
  original: PAGE_COUNT_SIGNATURE,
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

${PAGE_COUNT_SIGNATURE}`,
};

/** react-native-pdf parses a file's path as a URI, and Uri.parse takes everything before a colon for the scheme. */
const PDF_PATH_PATCH: SourcePatch = {
  sourcePath: PDF_VIEW_PATH,
  original: 'if (parsed.getScheme() == null ||',
  replacement: 'if (uri.startsWith("/") /* Almari: a path can hold a colon. */ || parsed.getScheme() == null ||',
};

export const LIBRARY_PATCHES: SourcePatch[] = [...LOGGING_PATCHES, SPEECH_CACHE_PATCH, PDF_CLOSE_PATCH, PDF_PATH_PATCH];
