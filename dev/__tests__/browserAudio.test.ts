import { testAudioPlayerContract } from '../../phone/__tests__/contracts/audioPlayerContract';
import { testMicrophoneContract } from '../../phone/__tests__/contracts/microphoneContract';
import { createBrowserAudioPlayer } from '../browser/browserAudioPlayer';
import { createInterruptibleMicrophone } from '../browser/interruptibleMicrophone';
import { syntheticMicrophone } from '../browser/syntheticMicrophone';
import { MemoryFileStore } from '../memory/memoryFileStore';

/** The scheduling of Web Audio, which Node lacks, on Jest's fake timers. */
class FakeAudioContext {
  get currentTime() {
    return performance.now() / 1000;
  }

  async decodeAudioData() {
    return { duration: 1 };
  }

  createBufferSource() {
    let timer;
    const scheduleEnd = (delaySeconds: number) => {
      clearTimeout(timer);
      timer = setTimeout(() => source.onended(), delaySeconds * 1000);
    };
    const source = {
      connect() {},
      start: (startTime: number) =>
        scheduleEnd(startTime + source.buffer.duration - this.currentTime),
      stop: () => scheduleEnd(0),
    };
    return source;
  }
}

function simulateInterruption(detail: string) {
  window.dispatchEvent(new CustomEvent('koeori:interrupt', { detail }));
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { window: new EventTarget(), AudioContext: FakeAudioContext });
});
afterEach(() => jest.useRealTimers());

describe('synthetic microphone', () => {
  testMicrophoneContract(() => ({
    microphone: createInterruptibleMicrophone(syntheticMicrophone),
    simulateInterruption,
  }));
});

describe('browser audio player', () => {
  testAudioPlayerContract(() => {
    const files = new MemoryFileStore();
    return { player: createBrowserAudioPlayer(files), files, simulateInterruption };
  });
});
