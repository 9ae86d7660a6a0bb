// Writes the alarm's three tones and a drill's chime to assets/sounds. Run it with `node scripts/make-sounds.mjs`.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE_HZ = 22050;
/** A tone that starts or ends at once clicks. */
const FADE_S = 0.005;

// Phone speakers and ears are both at their best between 2 and 4 kHz.
const TONES = [
  { level: 0.6, beepS: 0.25, pauseS: 0, pitchesHz: [2000] },
  { level: 0.8, beepS: 0.18, pauseS: 0.07, pitchesHz: [2400, 2400] },
  { level: 1, beepS: 0.15, pauseS: 0, pitchesHz: [2700, 3400, 2700, 3400] },
];

function samplesOf({ level, beepS, pauseS, pitchesHz }) {
  return pitchesHz.flatMap(hz =>
    Array.from({ length: Math.round((beepS + pauseS) * RATE_HZ) }, (_, i) => {
      const s = i / RATE_HZ;
      const envelope = Math.max(0, Math.min(1, s / FADE_S, (beepS - s) / FADE_S));
      return level * envelope * Math.sin(2 * Math.PI * hz * s);
    }),
  );
}

/** Mono 16-bit PCM. */
function wav(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE_HZ, 24);
  file.writeUInt32LE(2 * RATE_HZ, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, i) => file.writeInt16LE(Math.round(sample * 32767), 44 + 2 * i));
  return file;
}

/** A rising fifth, well below the alarm's pitches. */
const CHIME = { level: 0.5, beepS: 0.07, pauseS: 0, pitchesHz: [880, 1320] };

function save(name, tone) {
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), wav(samplesOf(tone)));
}

TONES.forEach((tone, urgency) => save(`alarm${urgency}`, tone));
save('chime', CHIME);
