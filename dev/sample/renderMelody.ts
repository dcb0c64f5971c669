const SAMPLE_RATE = 16_000;
const SAMPLE_BYTES = 2;
const NOTE_SECONDS = 0.5;
const FREQUENCIES: Record<string, number> = {
  C: 523.25,
  D: 587.33,
  E: 659.25,
  G: 783.99,
  A: 880,
};

/** The header of a mono, 16-bit PCM WAV file. */
function buildWavHeader(dataBytes: number): Uint8Array<ArrayBuffer> {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * SAMPLE_BYTES, 28);
  header.writeUInt16LE(SAMPLE_BYTES, 32);
  header.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** Synthesises space-separated note names as decaying sine tones. Any other name is a rest. */
export function renderMelody(melody: string): {
  file: Blob;
  durationSec: number;
} {
  const frequencies = melody.split(' ').map(note => FREQUENCIES[note]);
  const durationSec = frequencies.length * NOTE_SECONDS;
  const samples = new Int16Array(durationSec * SAMPLE_RATE).map((_, index) => {
    const time = index / SAMPLE_RATE;
    const frequency = frequencies[Math.floor(time / NOTE_SECONDS)] ?? 0;
    const noteTime = time % NOTE_SECONDS;
    const amplitude = 12_000 * Math.exp(-9 * noteTime);
    return amplitude * Math.sin(2 * Math.PI * frequency * noteTime);
  });
  const file = new Blob([buildWavHeader(samples.byteLength), samples], {
    type: 'audio/wav',
  });
  return { file, durationSec };
}
