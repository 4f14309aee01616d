import { createFieldCipher, generateHexKey } from './fieldCipher';

const cipher = createFieldCipher(generateHexKey());

test.each(['', '42 Hill Road', 'São João 🌾 שלום'])('%j is decrypted unchanged', text => {
  expect(cipher.decryptText(cipher.encryptText(text))).toBe(text);
});

test('equal texts have different ciphertexts', () => {
  expect(cipher.encryptText('42 Hill Road')).not.toBe(cipher.encryptText('42 Hill Road'));
});

test('another key cannot decrypt a value', () => {
  const otherCipher = createFieldCipher(generateHexKey());

  expect(() => otherCipher.decryptText(cipher.encryptText('42 Hill Road'))).toThrow('invalid tag');
});
