import { MPEGDecoder } from 'mpg123-decoder';
import { createMp3Encoder } from 'wasm-media-encoders';

const KILOBITS = 48;

export async function openMp3Codec() {
  const decoder = new MPEGDecoder();
  const [encoder] = await Promise.all([createMp3Encoder(), decoder.ready]);

  return {
    async decode(bytes) {
      await decoder.reset();
      const { channelData, sampleRate } = decoder.decode(bytes);
      return { samples: channelData[0], rate: sampleRate };
    },

    encode({ samples, rate }) {
      encoder.configure({ sampleRate: rate, channels: 1, bitrate: KILOBITS });
      // The encoder reuses its buffer, so the first part is copied before the second is asked for.
      return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
    },
  };
}
