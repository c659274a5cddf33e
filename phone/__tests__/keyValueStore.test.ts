import { Platform } from 'react-native';
import { keyValueStore } from '../keyValueStore';
import { testKeyValueStoreContract } from './contracts/keyValueStoreContract';
import { rows } from './doubles/asyncStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./doubles/asyncStorage'),
);

beforeEach(() => rows.clear());

testKeyValueStoreContract(() => keyValueStore, { hasRowLimit: Platform.OS === 'android' });
