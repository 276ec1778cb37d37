export const WAV_SAMPLE_RATE = 22_050;

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** Mono 16-bit PCM, the one format that a browser can write and every phone can play. */
export const encodeWav = (samples: Float32Array): Uint8Array<ArrayBuffer> => {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void => bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, WAV_SAMPLE_RATE, true);
  view.setUint32(28, WAV_SAMPLE_RATE * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, bytes.length - HEADER_BYTES, true);

  samples.forEach((sample, index) => {
    const clipped = Math.max(-1, Math.min(1, sample));
    view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, Math.round(clipped * 0x7fff), true);
  });
  return bytes;
};
