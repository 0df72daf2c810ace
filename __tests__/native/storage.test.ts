import {storage} from '../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({databaseName}),
}));

it('keeps the database name that installed apps use', () => {
  expect(storage).toEqual({databaseName: 'gate-finder'});
});
