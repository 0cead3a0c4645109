import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// Each function rejects when no app opens. canOpenURL is not used: it gives false negatives for tel: and sms:.
export const dialer = {
  startCall: (number) => Linking.openURL(`tel:${number}`),

  composeText(number, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(
      body ? `sms:${number}${separator}body=${encodeURIComponent(body)}` : `sms:${number}`,
    );
  },

  openUrl: (url) => Linking.openURL(url),
};
