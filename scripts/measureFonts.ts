// Writes the glyph advances that the typesetter needs, since React Native cannot measure text
// synchronously. Run it again after changing a reading font.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

const FIRST_CJK_CODE_POINT = 0x2e80;

/** Groups characters by their advance in thousandths of an em. */
function measureFont(modulePath: string): Record<number, string> {
  const font = create(readFileSync(require.resolve(modulePath))) as Font;
  const charactersByAdvance: Record<number, string> = {};
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    const advance = Math.round(
      (font.glyphForCodePoint(codePoint).advanceWidth * 1000) / font.unitsPerEm,
    );
    const isFullWidthCjk = codePoint >= FIRST_CJK_CODE_POINT && advance === 1000;
    if (isFullWidthCjk || /[\p{M}\p{C}\p{Zl}\p{Zp}]/u.test(character)) continue;
    charactersByAdvance[advance] = (charactersByAdvance[advance] ?? '') + character;
  }
  return charactersByAdvance;
}

const advances = {
  latin: measureFont('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  latinBold: measureFont('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
  japanese: measureFont('@expo-google-fonts/biz-udgothic/400Regular/BIZUDGothic_400Regular.ttf'),
};
writeFileSync('src/lib/typeset/fontAdvances.json', `${JSON.stringify(advances)}\n`);
