import { createRefusal } from '../runtime/refusals.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 64_000_000;
const MAX_OUTPUT_BYTES = 900_000;
// Tried in order. The last step fits MAX_OUTPUT_BYTES even for pure noise.
const FULL_SIZE_STEPS = [
  { edgePixels: 1600, quality: 80 },
  { edgePixels: 1600, quality: 60 },
  { edgePixels: 1200, quality: 45 },
];
const THUMBNAIL_STEP = { edgePixels: 480, quality: 72 };

function encodeJpeg(image, { edgePixels, quality }) {
  return image
    .clone()
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

async function encodeFullSize(image) {
  let bytes;
  for (const step of FULL_SIZE_STEPS) {
    bytes = await encodeJpeg(image, step);
    if (bytes.length <= MAX_OUTPUT_BYTES) break;
  }
  return bytes;
}

/** Returns `{ full, thumbnail }` as upright JPEG buffers without metadata. */
export async function encodePhoto(bytes) {
  // Loaded on demand, to keep the native library out of the other functions' cold starts.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format is ${format}`);
    return {
      full: await encodeFullSize(image),
      thumbnail: await encodeJpeg(image, THUMBNAIL_STEP),
    };
  } catch (error) {
    throw createRefusal(
      'invalid-argument',
      'photoInvalid',
      `Expected a JPEG, PNG or WebP image: ${error.message}`,
    );
  }
}
