import { mapInBatches } from '../../lib/async';
import { matchClips } from '../../lib/clips/matchClips';
import { toSpokenText } from '../../lib/clips/spokenText';
import type { Clip } from '../../types/clip';
import type { Phrase } from '../../types/text';
import type { Crypto } from '../device/system';

const HASH_BATCH_SIZE = 250;

/** Hashes phrases and matches clips to them. Hashes are cached, since each is a native call. */
export class PhraseHasher {
  private readonly hashesByText = new Map<string, string>();

  constructor(private readonly crypto: Crypto) {}

  async hashPhrase(phrase: Phrase): Promise<string> {
    const hash =
      this.hashesByText.get(phrase.text) ?? (await this.crypto.hashText(toSpokenText(phrase.text)));
    this.hashesByText.set(phrase.text, hash);
    return hash;
  }

  /** `oldPhrases` is null when the text that the clips' indices refer to is no longer known. */
  async matchClipsToPhrases(
    clips: readonly Clip[],
    oldPhrases: readonly Phrase[] | null,
    newPhrases: readonly Phrase[],
  ): Promise<Clip[]> {
    if (clips.length === 0) return [];
    const newHashes = await this.hashPhrases(newPhrases);
    const oldHashes = oldPhrases
      ? await this.hashPhrases(oldPhrases)
      : inferHashes(clips, newHashes);
    return matchClips(clips, { oldHashes, newHashes, newPhrases });
  }

  private hashPhrases(phrases: readonly Phrase[]): Promise<string[]> {
    return mapInBatches(phrases, HASH_BATCH_SIZE, (phrase) => this.hashPhrase(phrase));
  }
}

/** The old text's hashes as far as the clips show them. */
function inferHashes(clips: readonly Clip[], newHashes: string[]): (string | undefined)[] {
  const usedClips = clips.filter((clip) => !clip.stale);
  if (usedClips.every((clip) => newHashes[clip.phraseIndex] === clip.phraseHash)) return newHashes;
  const hashes: (string | undefined)[] = [];
  for (const clip of usedClips) hashes[clip.phraseIndex] ??= clip.phraseHash;
  return hashes;
}
