export interface Credit {
  name: string;
  licence: string;
  author?: string;
  text?: string;
}

/** The output of `npm run licences`. */
export interface GeneratedLicences {
  packages: Credit[];
  /** Licence texts by the name or else the licence of a Credit. */
  texts: Record<string, string>;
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

/** Dependencies of the Kotlin modules, and the engines inside the packages. */
const NATIVE_LIBRARIES: Credit[] = [
  { name: 'AndroidX', licence: 'Apache-2.0', author: 'The Android Open Source Project' },
  { name: 'Apache Commons Compress', licence: 'Apache-2.0', author: 'The Apache Software Foundation' },
  { name: 'Hermes', licence: 'MIT', author: 'Meta' },
  { name: 'Kotlin', licence: 'Apache-2.0', author: 'JetBrains' },
  { name: 'Leptonica', licence: 'BSD-2-Clause', author: 'Dan Bloomberg' },
  { name: 'LiteRT', licence: 'Apache-2.0', author: 'Google' },
  { name: 'llama.cpp', licence: 'MIT', author: 'The ggml authors' },
  { name: 'PDFium', licence: 'BSD-3-Clause', author: 'The PDFium Authors' },
  { name: 'SQLite', licence: 'Public domain' },
  { name: 'Tesseract', licence: 'Apache-2.0', author: 'The Tesseract OCR project' },
  { name: 'Tesseract4Android', licence: 'Apache-2.0', author: 'Adaptech' },
  { name: 'XZ for Java', licence: 'Public domain', author: 'The Tukaani Project' },
  { name: 'Zip4j', licence: 'Apache-2.0', author: 'Srikanth Reddy Lingala' },
];

interface LicenceSection {
  kind: 'models' | 'data' | 'fonts' | 'libraries';
  data: Credit[];
}

/** Evaluates the licence texts on its first call, which keeps them out of start-up. */
export function loadLicenceSections(): LicenceSection[] {
  const { packages, texts }: GeneratedLicences = require('./licences.generated.json');
  const addText = (credit: Credit): Credit => ({ ...credit, text: texts[credit.name] ?? texts[credit.licence] });
  return [
    { kind: 'models', data: MODELS.map(addText) },
    { kind: 'data', data: PUBLIC_DATA.map(addText) },
    { kind: 'fonts', data: FONTS.map(addText) },
    { kind: 'libraries', data: [...NATIVE_LIBRARIES, ...packages].map(addText) },
  ];
}
