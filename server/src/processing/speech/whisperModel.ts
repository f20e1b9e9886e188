import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const TOKENS_SUFFIX = '-tokens.txt';
const DEFAULT_MODEL_NAME = 'base';

/** sherpa-onnx's archives prefix each file with the model name, such as `base` or `small.en`. */
export function getWhisperModelPaths(modelDirectory: string) {
  const fileNames = existsSync(modelDirectory) ? readdirSync(modelDirectory) : [];
  const tokensName = fileNames.find((fileName) => fileName.endsWith(TOKENS_SUFFIX));
  const modelName = tokensName?.slice(0, -TOKENS_SUFFIX.length) ?? DEFAULT_MODEL_NAME;
  return {
    encoder: join(modelDirectory, `${modelName}-encoder.int8.onnx`),
    decoder: join(modelDirectory, `${modelName}-decoder.int8.onnx`),
    tokens: join(modelDirectory, `${modelName}${TOKENS_SUFFIX}`),
  };
}
