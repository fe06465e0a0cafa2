import { clamp, once } from 'es-toolkit';

/** Two falling pairs of tones, then a pause in which people can talk. */
const TONE_FREQUENCIES_HZ = [988, 740, 988, 740];
const TONE_DURATION_S = 0.22;
const CYCLE_DURATION_S = 2.5;
/** A tone that starts or ends at full amplitude clicks. */
const FADE_DURATION_S = 0.01;
const PEAK_AMPLITUDE = 0.6;

const getAudioContext = once(() => new AudioContext());

function getSample(timeS: number): number {
  const frequencyHz = TONE_FREQUENCIES_HZ[Math.floor(timeS / TONE_DURATION_S)] ?? 0;
  const toneTimeS = timeS % TONE_DURATION_S;
  const envelope = clamp(Math.min(toneTimeS, TONE_DURATION_S - toneTimeS) / FADE_DURATION_S, 0, 1);
  return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * toneTimeS);
}

/** Returns a function that stops it. */
function playCycle({ loop }: { loop: boolean }): () => void {
  const context = getAudioContext();
  const { sampleRate } = context;
  const buffer = new AudioBuffer({ sampleRate, length: CYCLE_DURATION_S * sampleRate });
  const samples = Float32Array.from({ length: buffer.length }, (_, index) => getSample(index / sampleRate));
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer, loop });
  source.connect(context.destination);
  source.start();
  return () => source.stop();
}

/**
 * Sounds until the returned function is called. The audio thread repeats it, because a background tab's
 * timers may run only once a minute. While sound is blocked, it waits for `enableSound`.
 */
export function startSiren(): () => void {
  return playCycle({ loop: true });
}

export function playSirenOnce(): () => void {
  return playCycle({ loop: false });
}

/** Browsers allow it only after a click or key press on the page. */
export function enableSound(): void {
  getAudioContext().resume().catch(reportError);
}

export function isSoundEnabled(): boolean {
  return getAudioContext().state === 'running';
}

export function subscribeToSoundState(listener: () => void): () => void {
  const context = getAudioContext();
  context.addEventListener('statechange', listener);
  return () => context.removeEventListener('statechange', listener);
}
