const PROCESSOR_NAME = 'pcm-capture';

// A worklet runs in its own global scope and loads only from a URL, so its source is a string.
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  buffer = new Int16Array(Math.round(sampleRate / 10));
  sampleCount = 0;

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      const scaled = Math.round(sample * 32768);
      this.buffer[this.sampleCount++] = Math.max(-32768, Math.min(32767, scaled));
      if (this.sampleCount === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

/** A node whose port posts its input as mono Int16Array buffers of 100 ms. */
export async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl).finally(() => URL.revokeObjectURL(moduleUrl));
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}
