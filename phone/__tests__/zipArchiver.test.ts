import { fileStore } from '../fileStore';
import { zipArchiver } from '../zipArchiver';
import { testZipArchiverContract } from './contracts/zipArchiverContract';
import { resetDisk } from './doubles/disk';

jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('react-native-zip-archive', () => jest.requireActual('./doubles/zipArchive'));

beforeEach(resetDisk);

testZipArchiverContract(() => ({ files: fileStore, archiver: zipArchiver }));
