import { InferenceSession, Tensor } from 'onnxruntime-node';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage.js';

type RunModel = (image: RgbImage) => Promise<Float32Array>;

/** Loads a PP-OCR model. It runs on the calling thread, which leaves the other core to speech. */
export async function loadOnnxModel(modelPath: string): Promise<RunModel> {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // Memory patterns are cached per input shape, and the shapes vary without bound.
    enableMemPattern: false,
  });

  return async (image) => {
    const [output] = Object.values(await session.run({ x: toInputTensor(image) }));
    if (!(output?.data instanceof Float32Array)) {
      throw new TypeError(`Model ${modelPath} returned no float32 tensor`);
    }
    return output.data;
  };
}

/** PP-OCR takes planar BGR values from -1 to 1. */
function toInputTensor({ width, height, pixels }: RgbImage): Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(pixelCount * CHANNEL_COUNT);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const planeOffset = (CHANNEL_COUNT - 1 - channel) * pixelCount;
    for (let index = 0; index < pixelCount; index++) {
      values[planeOffset + index] = (pixels[index * CHANNEL_COUNT + channel] ?? 0) / 127.5 - 1;
    }
  }
  return new Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
}
