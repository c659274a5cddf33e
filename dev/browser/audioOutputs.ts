export interface AudioOutput {
  /** Plays the WAV file after the tracks queued before it. Calls must not overlap. */
  queueTrack(wav: ArrayBuffer): Promise<void>;
  stopOutput(): void;
}

/** Time for the audio thread to receive the first track, so that it starts as scheduled. */
const SCHEDULING_DELAY_SECONDS = 0.02;

/** Schedules tracks back to back to the sample. Web Audio cannot change speed and keep pitch. */
export function createGaplessOutput(context: AudioContext, onTrackEnd: () => void): AudioOutput {
  const sources = new Set<AudioBufferSourceNode>();
  let endTime = 0;
  let isStopped = false;

  return {
    async queueTrack(wav) {
      const buffer = await context.decodeAudioData(wav);
      if (isStopped) return;
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(context.destination);
      source.onended = () => {
        sources.delete(source);
        if (!isStopped) onTrackEnd();
      };
      const startTime = Math.max(endTime, context.currentTime + SCHEDULING_DELAY_SECONDS);
      source.start(startTime);
      sources.add(source);
      endTime = startTime + buffer.duration;
    },
    stopOutput() {
      isStopped = true;
      sources.forEach((source) => source.stop());
    },
  };
}

/** Plays preloaded audio elements in turn. They keep the pitch at any `rate`. */
export function createTimeStretchedOutput(
  rate: number,
  onTrackEnd: () => void,
  onError: () => void,
): AudioOutput {
  const queue: HTMLAudioElement[] = [];
  let isStopped = false;

  return {
    async queueTrack(wav) {
      if (isStopped) return;
      const element = new Audio(URL.createObjectURL(new Blob([wav], { type: 'audio/wav' })));
      element.playbackRate = rate;
      element.onended = () => {
        URL.revokeObjectURL(element.src);
        queue.shift();
        queue[0]?.play().catch(onError);
        if (!isStopped) onTrackEnd();
      };
      queue.push(element);
      if (queue.length === 1) await element.play();
    },
    stopOutput() {
      isStopped = true;
      for (const element of queue.splice(0)) {
        const objectUrl = element.src;
        // Unloading stops the sound and cancels a preload that still needs the URL.
        element.removeAttribute('src');
        element.load();
        URL.revokeObjectURL(objectUrl);
      }
    },
  };
}
