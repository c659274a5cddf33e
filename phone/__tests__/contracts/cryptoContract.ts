import type { Crypto } from '../../../src/services/device/system';

export function testCryptoContract(crypto: Crypto) {
  test.each([
    ['', 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'],
    ['今日は𠮷', 'b7522122d044507b54074d667b50ab71098f540be42e3a9a8480c164c68d6b10'],
  ])('hashText returns the SHA-256 of %j in lower-case hex', async (text, expected) => {
    expect(await crypto.hashText(text)).toBe(expected);
  });

  test('createUuid returns a lower-case UUID', () => {
    expect(crypto.createUuid()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  });

  test('createUuid does not repeat', () => {
    expect(crypto.createUuid()).not.toBe(crypto.createUuid());
  });
}
