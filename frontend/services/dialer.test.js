import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { dialer } from './dialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('a text’s body follows the platform’s separator', () => {
  dialer.composeText('741741', 'a&b');

  const expectedUrl = Platform.select({ ios: 'sms:741741&body=a%26b', android: 'sms:741741?body=a%26b' });
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
