import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import {secureStorage} from '../../src/services/native/secureStorage';

jest.mock('react-native-sensitive-info', () => ({
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const EXPECTED_OPTIONS = {
  service: 'com.pilgrimgatefinder',
  accessControl: 'none',
};

it('writes with no biometric prompt', async () => {
  await secureStorage.setItem('token', 'abc');

  expect(setItem).toHaveBeenCalledWith('token', 'abc', EXPECTED_OPTIONS);
});

it('deletes from the service that it writes to', async () => {
  await secureStorage.removeItem('token');

  expect(deleteItem).toHaveBeenCalledWith('token', EXPECTED_OPTIONS);
});

it('returns the value of a stored item', async () => {
  getItem.mockResolvedValue({key: 'token', value: 'abc', metadata: {}});

  expect(await secureStorage.getItem('token')).toBe('abc');
});

it('returns null for an absent item', async () => {
  getItem.mockResolvedValue(null);

  expect(await secureStorage.getItem('token')).toBeNull();
});

it('rejects when the read fails', async () => {
  getItem.mockRejectedValue(new Error('keystore failure'));

  await expect(secureStorage.getItem('token')).rejects.toThrow(
    'keystore failure',
  );
});
