// A Qwen3 model of random weights. It tests loading and constrained decoding on llama.cpp, not understanding.
import { Random } from '@/dev/sample-phone/random';

const WIDTH = 64;
const HEAD_WIDTH = 32;
const ALIGNMENT = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, boolean: 7, string: 8, array: 9 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const CHAT_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message['role'] + '\n' + message['content'] + '<|im_end|>\n' }}" +
  "{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";

interface Token {
  text: string;
  type: number;
  /** Added to the logit. Invalid UTF-8 would break the length limits of a grammar, so only ASCII is likely. */
  bias: number;
}

function getByteBias(byte: number): number {
  return byte > 0x20 && byte < 0x7f ? 0 : -30;
}

const TOKENS: Token[] = [
  { text: '<unk>', type: TOKEN_TYPES.unknown, bias: -30 },
  { text: '<|im_start|>', type: TOKEN_TYPES.control, bias: -30 },
  { text: '<|im_end|>', type: TOKEN_TYPES.control, bias: -1 },
  { text: '▁', type: TOKEN_TYPES.normal, bias: -1 },
  ...Array.from({ length: 256 }, (_item, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
    bias: getByteBias(byte),
  })),
];

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloat32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const encodeString = (text: string) => Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);

function encodeValue(value: string | number): Buffer {
  if (typeof value === 'string') return Buffer.concat([encodeUint32(VALUE_TYPES.string), encodeString(value)]);
  return Number.isInteger(value)
    ? Buffer.concat([encodeUint32(VALUE_TYPES.uint32), encodeUint32(value)])
    : Buffer.concat([encodeUint32(VALUE_TYPES.float32), encodeFloat32(value)]);
}

function encodeArray(elementType: number, elements: Buffer[]): Buffer {
  return Buffer.concat([
    encodeUint32(VALUE_TYPES.array),
    encodeUint32(elementType),
    encodeUint64(elements.length),
    ...elements,
  ]);
}

const METADATA: Record<string, Buffer> = {
  'general.architecture': encodeValue('qwen3'),
  'qwen3.context_length': encodeValue(4096),
  'qwen3.embedding_length': encodeValue(WIDTH),
  'qwen3.feed_forward_length': encodeValue(WIDTH),
  'qwen3.block_count': encodeValue(1),
  'qwen3.attention.head_count': encodeValue(WIDTH / HEAD_WIDTH),
  'qwen3.attention.head_count_kv': encodeValue(WIDTH / HEAD_WIDTH),
  'qwen3.attention.layer_norm_rms_epsilon': encodeValue(1e-6),
  'tokenizer.ggml.model': encodeValue('llama'),
  'tokenizer.ggml.tokens': encodeArray(
    VALUE_TYPES.string,
    TOKENS.map(({ text }) => encodeString(text)),
  ),
  'tokenizer.ggml.scores': encodeArray(
    VALUE_TYPES.float32,
    TOKENS.map(() => encodeFloat32(0)),
  ),
  'tokenizer.ggml.token_type': encodeArray(
    VALUE_TYPES.int32,
    TOKENS.map(({ type }) => encodeUint32(type)),
  ),
  'tokenizer.ggml.add_space_prefix': Buffer.concat([encodeUint32(VALUE_TYPES.boolean), Buffer.of(0)]),
  'tokenizer.ggml.bos_token_id': encodeValue(1),
  'tokenizer.ggml.eos_token_id': encodeValue(2),
  'tokenizer.chat_template': encodeValue(CHAT_TEMPLATE),
};

/** Returns [name, dimensions, the value at each index]. Column 0 of the embedding is constant, and carries the bias. */
function listTensors(seed: number): [string, number[], (index: number) => number][] {
  const random = new Random(seed);
  const getNoise = () => random.getNumber(-0.1, 0.1);
  const vocabularyShape = [WIDTH, TOKENS.length];
  const matrixNames = ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'];
  const normWidths = {
    output_norm: WIDTH,
    'blk.0.attn_norm': WIDTH,
    'blk.0.ffn_norm': WIDTH,
    'blk.0.attn_q_norm': HEAD_WIDTH,
    'blk.0.attn_k_norm': HEAD_WIDTH,
  };
  return [
    ['token_embd', vocabularyShape, (index) => (index % WIDTH === 0 ? 4 : 10 * getNoise())],
    ['output', vocabularyShape, (index) => (index % WIDTH === 0 ? TOKENS[index / WIDTH].bias / 5 : getNoise())],
    ...matrixNames.map((name): [string, number[], () => number] => [`blk.0.${name}`, [WIDTH, WIDTH], getNoise]),
    ...Object.entries(normWidths).map(([name, width]): [string, number[], () => number] => [name, [width], () => 1]),
  ];
}

export function createTinyGguf(seed: number): Buffer {
  const tensors = listTensors(seed);
  const header: Buffer[] = [
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensors.length),
    encodeUint64(Object.keys(METADATA).length),
  ];
  for (const [key, value] of Object.entries(METADATA)) header.push(encodeString(key), value);
  const data: Buffer[] = [];
  let offsetBytes = 0;
  for (const [name, dimensions, getValue] of tensors) {
    const float32Type = encodeUint32(0);
    header.push(
      encodeString(`${name}.weight`),
      encodeUint32(dimensions.length),
      ...dimensions.map(encodeUint64),
      float32Type,
      encodeUint64(offsetBytes),
    );
    const length = dimensions.reduce((product, dimension) => product * dimension);
    const values = Float32Array.from({ length }, (_item, index) => getValue(index));
    data.push(Buffer.from(values.buffer));
    offsetBytes += values.byteLength;
  }
  const headerBytes = Buffer.concat(header);
  return Buffer.concat([
    headerBytes,
    Buffer.alloc((ALIGNMENT - (headerBytes.length % ALIGNMENT)) % ALIGNMENT),
    ...data,
  ]);
}
