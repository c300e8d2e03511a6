import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { withSourcePatches, type SourcePatch } from './patch-source';

const BUILD_FROM_SOURCE_PROPERTY = 'rnllamaBuildFromSource';

/** The calls in llama.rn that write a prompt or a reply to logcat. */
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
];

/** Builds llama.rn from patched source, since its prebuilt libraries log what the user asks. */
const withPrivateLlama: ConfigPlugin = (config) => {
  const configWithProperty = withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== BUILD_FROM_SOURCE_PROPERTY),
      { type: 'property', key: BUILD_FROM_SOURCE_PROPERTY, value: 'true' },
    ];
    return modConfig;
  });
  return withSourcePatches(configWithProperty, LOGGING_PATCHES);
};

export default withPrivateLlama;
