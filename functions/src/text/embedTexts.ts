import {createLoader} from './createLoader';
import {splitWords} from './words';

/** Bounds the encoder's WebAssembly heap, which never shrinks. */
const BATCH_SIZE = 8;
const MAX_WORD_COUNT = 110;
const MAX_CACHE_SIZE = 1000;

const loadEncoder = createLoader(async () => {
  const {createEncoder} = await import('./createEncoder');
  return createEncoder();
});

/** Several classifiers read each text, and a user's focus recurs in every request. */
const embeddingCache = new Map<string, number[]>();

interface EncoderRequest {
  inputs: Set<string>;
  embeddings: Promise<Record<string, number[]>>;
}

/** An encoder call has a large fixed cost, so concurrent callers add their inputs to one request. */
let pendingRequest: EncoderRequest | null = null;

/** Punctuation is dropped so that it cannot change a result. The encoder throws on "". */
export function createEncoderInput(cleanedText: string): string {
  const words = splitWords(cleanedText).slice(0, MAX_WORD_COUNT);
  return `${words.join(' ').replace(/\bi\b/g, 'I')}.`;
}

async function encodeInputs(
  inputs: ReadonlySet<string>,
): Promise<Record<string, number[]>> {
  const encoder = await loadEncoder().finally(() => {
    pendingRequest = null;
  });
  // A batch is padded to its longest input, so similar lengths go together.
  const queue = [...inputs].sort(
    (first, second) => first.length - second.length,
  );
  const embeddings: Record<string, number[]> = {};
  while (queue.length > 0) {
    const batch = queue.splice(0, BATCH_SIZE);
    (await encoder.embed(batch)).forEach((embedding, index) => {
      embeddings[batch[index]] = embedding;
    });
  }
  return embeddings;
}

function createEncoderRequest(): EncoderRequest {
  const inputs = new Set<string>();
  return {inputs, embeddings: encodeInputs(inputs)};
}

async function embedInput(input: string): Promise<number[]> {
  const cachedEmbedding = embeddingCache.get(input);
  if (cachedEmbedding !== undefined) {
    return cachedEmbedding;
  }
  pendingRequest ??= createEncoderRequest();
  pendingRequest.inputs.add(input);
  const embedding = (await pendingRequest.embeddings)[input];
  if (embeddingCache.size >= MAX_CACHE_SIZE) {
    embeddingCache.clear();
  }
  embeddingCache.set(input, embedding);
  return embedding;
}

/** Returns a Universal Sentence Encoder vector (512 values, unit length) for each text. */
export function embedTexts(
  cleanedTexts: readonly string[],
): Promise<number[][]> {
  return Promise.all(cleanedTexts.map(createEncoderInput).map(embedInput));
}
