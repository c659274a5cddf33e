import { crypto } from '../crypto';
import { testCryptoContract } from './contracts/cryptoContract';

jest.mock('expo-crypto', () => jest.requireActual('./doubles/expoCrypto'));

testCryptoContract(crypto);
