import { GIB } from '@/constants/limits';

/** In ascending order of capability. Each tier after `basic` adds one language model to it. */
export const MODEL_TIERS = ['basic', 'standard', 'pro', 'promax'] as const;
export type ModelTier = (typeof MODEL_TIERS)[number];

export type ModelFileRole = 'ocr' | 'classifier' | 'segmenter' | 'language-model';

export interface ModelFile {
  role: ModelFileRole;
  name: string;
  url: string;
  sizeBytes: number;
  sha256: string;
}

export interface TierSpecification {
  version: string;
  files: ModelFile[];
  /** An estimate. For a language model it is the file size plus 1 GiB at 4,096 tokens of context. */
  ramBytes: number;
  /** From 1 to 5; higher is better. Both ratings rank the tiers by size and are not measurements. */
  speedRating: number;
  batteryRating: number;
}

export type ModelCatalog = Record<ModelTier, TierSpecification>;

const GITHUB_URL = 'https://raw.githubusercontent.com';
const TESSDATA_URL = `${GITHUB_URL}/tesseract-ocr/tessdata_fast/65727574dfcd264acbb0c3e07860e4e9e9b22185`;
const CORAL_URL = `${GITHUB_URL}/google-coral/test_data/104342d2d3480b3e66203073dac24f4e2dbb4c41`;
const TFLITE_SUPPORT_URL = `${GITHUB_URL}/tensorflow/tflite-support/47b11719a74170efec0d30294b48c056414bc564`;
const QWEN_URL = 'https://modelscope.cn/models/Qwen';

function describeFile(directoryUrl: string, file: Omit<ModelFile, 'url'>): ModelFile {
  return { ...file, url: `${directoryUrl}/${file.name}` };
}

function describeLanguageTier(
  directoryUrl: string,
  file: Omit<ModelFile, 'url' | 'role'>,
  ratings: Pick<TierSpecification, 'speedRating' | 'batteryRating'>,
): TierSpecification {
  return {
    ...ratings,
    version: file.name.replace('.gguf', ''),
    files: [describeFile(directoryUrl, { ...file, role: 'language-model' })],
    ramBytes: file.sizeBytes + GIB,
  };
}

export const MODEL_CATALOG: ModelCatalog = {
  basic: {
    version: 'Tesseract 5, MobileNet V2, DeepLab V3',
    ramBytes: 0.25 * GIB,
    speedRating: 5,
    batteryRating: 5,
    files: [
      describeFile(TESSDATA_URL, {
        role: 'ocr',
        name: 'eng.traineddata',
        sizeBytes: 4_113_088,
        sha256: '7d4322bd2a7749724879683fc3912cb542f19906c83bcc1a52132556427170b2',
      }),
      describeFile(TESSDATA_URL, {
        role: 'ocr',
        name: 'hin.traineddata',
        sizeBytes: 1_122_751,
        sha256: '4c73ffc59d497c186b19d1e90f5d721d678ea6b2e277b719bee4e2af12271825',
      }),
      describeFile(CORAL_URL, {
        role: 'classifier',
        name: 'mobilenet_v2_1.0_224_quant.tflite',
        sizeBytes: 3_610_798,
        sha256: '7aad0c74c5e3c06e5eb3c827e13304fdd68a83da6087d92ee169c24ff9fd4776',
      }),
      describeFile(`${TFLITE_SUPPORT_URL}/tensorflow_lite_support/cc/test/testdata/task/vision`, {
        role: 'segmenter',
        name: 'deeplabv3.tflite',
        sizeBytes: 2_780_051,
        sha256: '9711334db2b01d5894feb8ed0f5cb3e97d125b8d229f8d8692f625801818f5ef',
      }),
    ],
  },
  standard: describeLanguageTier(
    `${QWEN_URL}/Qwen3-0.6B-GGUF/resolve/6abe20cd0aed577f4d0b267935868ecae190aee9`,
    {
      name: 'Qwen3-0.6B-Q8_0.gguf',
      sizeBytes: 639_446_688,
      sha256: '9465e63a22add5354d9bb4b99e90117043c7124007664907259bd16d043bb031',
    },
    { speedRating: 4, batteryRating: 4 },
  ),
  pro: describeLanguageTier(
    `${QWEN_URL}/Qwen3-1.7B-GGUF/resolve/master`,
    {
      name: 'Qwen3-1.7B-Q8_0.gguf',
      sizeBytes: 1_834_426_016,
      sha256: '061b54daade076b5d3362dac252678d17da8c68f07560be70818cace6590cb1a',
    },
    { speedRating: 3, batteryRating: 2 },
  ),
  promax: describeLanguageTier(
    `${QWEN_URL}/Qwen3-4B-GGUF/resolve/8cca206c792af04f8d452368bd30b43ec18007f1`,
    {
      name: 'Qwen3-4B-Q4_K_M.gguf',
      sizeBytes: 2_497_280_256,
      sha256: '7485fe6f11af29433bc51cab58009521f205840f5b4ae3a32fa7f92e8534fdf5',
    },
    { speedRating: 2, batteryRating: 1 },
  ),
};
