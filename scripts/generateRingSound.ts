import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

const OUTPUT_PATH = path.join(__dirname, '../assets/ring_phone.wav');
const SAMPLE_RATE_HZ = 16_000;
const PEAK_AMPLITUDE = 31_000;
/** iOS plays its default sound instead of one that lasts 30 s or more. */
const DURATION_SECONDS = 12;
const NOTE_SECONDS = 0.125;
/** Prevents a click at each end of a note. */
const FADE_SECONDS = 0.008;
/** Two rising arpeggios and a rest, in the range where a phone's speaker is loudest. */
const NOTE_FREQUENCIES_HZ = [1568, 1976, 2349, 3136, 1568, 1976, 2349, 3136, 0, 0, 0, 0];

function computeSample(elapsedSeconds: number): number {
  const noteIndex = Math.floor(elapsedSeconds / NOTE_SECONDS) % NOTE_FREQUENCIES_HZ.length;
  const frequencyHz = NOTE_FREQUENCIES_HZ[noteIndex] ?? 0;
  const noteSeconds = elapsedSeconds % NOTE_SECONDS;
  const gain = Math.min(1, noteSeconds / FADE_SECONDS, (NOTE_SECONDS - noteSeconds) / FADE_SECONDS);
  return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * noteSeconds));
}

const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, sampleIndex) =>
  computeSample(sampleIndex / SAMPLE_RATE_HZ),
);
const waveFile = new WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
writeFileSync(OUTPUT_PATH, waveFile.toBuffer());
