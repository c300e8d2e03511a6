export interface Credit {
  name: string;
  licence: string;
  author?: string;
  text?: string;
}

/** The output of `npm run licences`. */
export interface GeneratedLicences {
  licencesByPackage: Record<string, string>;
  /** Licence texts as indexes into `paragraphs`, by the name or else the licence of a Credit. */
  texts: Record<string, number[]>;
  /** Most packages have the same licence, so each paragraph is stored once. */
  paragraphs: string[];
}

const MODELS: Credit[] = [
  { name: 'Tesseract tessdata_fast (English, Hindi)', licence: 'Apache-2.0', author: 'The Tesseract OCR project' },
  { name: 'MobileNet V2', licence: 'Apache-2.0', author: 'Google' },
  { name: 'DeepLab V3', licence: 'Apache-2.0', author: 'The TensorFlow Authors' },
  { name: 'Qwen3 0.6B, 1.7B, 4B', licence: 'Apache-2.0', author: 'Alibaba Cloud' },
];

/** Requests with which the request parser was developed. Their text is not in the app. */
const PUBLIC_DATA: Credit[] = [
  { name: 'CLINC150', licence: 'CC-BY-3.0', author: 'Larson et al., Clinc' },
  { name: 'Hinglish-TOP', licence: 'Apache-2.0', author: 'Agarwal et al., Google' },
  { name: 'MASSIVE', licence: 'CC-BY-4.0', author: 'FitzGerald et al., Amazon' },
  { name: 'MTOP', licence: 'CC-BY-SA-4.0', author: 'Li et al., Facebook; aligned in XSemPLR by Zhang et al.' },
  { name: 'SLURP', licence: 'CC-BY-4.0', author: 'Bastianelli et al.' },
  { name: 'TOPv2', licence: 'CC-BY-SA-4.0', author: 'Facebook' },
];

const FONTS: Credit[] = [
  { name: 'Archivo', licence: 'OFL-1.1', author: 'The Archivo Project Authors' },
  { name: 'Noto Sans Devanagari', licence: 'OFL-1.1', author: 'The Noto Project Authors' },
  { name: 'Material Icons', licence: 'Apache-2.0', author: 'Google' },
];

/** The Gradle and C++ dependencies of the packages and the Kotlin modules. */
const NATIVE_LIBRARIES: Credit[] = [
  { name: 'Android Image Cropper', licence: 'Apache-2.0', author: 'Arthur Teplitzki, CanHub' },
  { name: 'AndroidPdfViewer', licence: 'Apache-2.0', author: 'Bartosz Schiller' },
  { name: 'AndroidSVG', licence: 'Apache-2.0', author: 'Paul LeBeau' },
  { name: 'AndroidX', licence: 'Apache-2.0', author: 'The Android Open Source Project' },
  {
    name: 'Apache Commons (Codec, Compress, IO, Lang)',
    licence: 'Apache-2.0',
    author: 'The Apache Software Foundation',
  },
  { name: 'APNG4Android', licence: 'Apache-2.0', author: 'Zhou Pengfei' },
  { name: 'Brotli', licence: 'MIT', author: 'The Brotli Authors' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', author: 'The V8 project authors' },
  { name: 'EventBus', licence: 'Apache-2.0', author: 'Markus Junginger, greenrobot' },
  { name: 'fast_float', licence: 'MIT', author: 'The fast_float authors' },
  { name: 'fbjni, Folly, SoLoader', licence: 'Apache-2.0', author: 'Meta' },
  { name: 'fmt', licence: 'MIT', author: 'Victor Zverovich' },
  { name: 'Fresco', licence: 'MIT', author: 'Meta' },
  { name: 'Glide', licence: 'BSD-2-Clause', author: 'Google, Bump Technologies' },
  { name: 'Glide Transformations', licence: 'Apache-2.0', author: 'Wasabeef' },
  { name: 'glog', licence: 'BSD-3-Clause', author: 'Google' },
  { name: 'Gson, Guava, Material Components', licence: 'Apache-2.0', author: 'Google' },
  { name: 'Hermes', licence: 'MIT', author: 'Meta' },
  { name: 'Kotlin', licence: 'Apache-2.0', author: 'JetBrains' },
  { name: 'Leptonica', licence: 'BSD-2-Clause', author: 'Dan Bloomberg' },
  { name: 'libjpeg', licence: 'IJG', author: 'The Independent JPEG Group' },
  { name: 'LiteRT', licence: 'Apache-2.0', author: 'Google' },
  { name: 'llama.cpp', licence: 'MIT', author: 'The ggml authors' },
  { name: 'OkHttp, Okio', licence: 'Apache-2.0', author: 'Square' },
  { name: 'PDFium', licence: 'BSD-3-Clause', author: 'The PDFium Authors' },
  { name: 'SQLite', licence: 'Public domain' },
  { name: 'Tesseract', licence: 'Apache-2.0', author: 'The Tesseract OCR project' },
  { name: 'Tesseract4Android', licence: 'Apache-2.0', author: 'Adaptech' },
  { name: 'XZ for Java', licence: 'Public domain', author: 'The Tukaani Project' },
  { name: 'Yoga', licence: 'MIT', author: 'Meta' },
  { name: 'Zip4j', licence: 'Apache-2.0', author: 'Srikanth Reddy Lingala' },
  { name: 'Zstandard', licence: 'BSD-3-Clause', author: 'Meta' },
];

interface LicenceSection {
  kind: 'models' | 'data' | 'fonts' | 'libraries';
  data: Credit[];
}

/** Evaluates the licence texts on its first call, which keeps them out of start-up. */
export function loadLicenceSections(): LicenceSection[] {
  const { licencesByPackage, texts, paragraphs }: GeneratedLicences = require('./licences.generated.json');
  const packages = Object.entries(licencesByPackage).map(([name, licence]) => ({ name, licence }));

  function addText(credit: Credit): Credit {
    const indexes = texts[credit.name] ?? texts[credit.licence];
    return { ...credit, text: indexes?.map((index) => paragraphs[index]).join('\n\n') };
  }

  return [
    { kind: 'models', data: MODELS.map(addText) },
    { kind: 'data', data: PUBLIC_DATA.map(addText) },
    { kind: 'fonts', data: FONTS.map(addText) },
    { kind: 'libraries', data: [...NATIVE_LIBRARIES, ...packages].map(addText) },
  ];
}
