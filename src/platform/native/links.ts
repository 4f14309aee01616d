import { Linking } from 'react-native';
import type { LinkSource } from '../services';
import { notificationLinks } from './notifications';

export const links: LinkSource = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? notificationLinks.getInitialUrl(),

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    const unsubscribeFromNotifications = notificationLinks.onUrl(listener);
    return () => {
      subscription.remove();
      unsubscribeFromNotifications();
    };
  },
};
