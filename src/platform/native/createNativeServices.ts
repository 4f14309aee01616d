import { API_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createWebSocketPushGateway } from '../../sync/webSocketPushGateway';
import { androidWidget } from '../../widget/androidWidget';
import type { Services } from '../services';
import { BarCanvas } from './BarCanvas';
import { DatePicker } from './DatePicker';
import { resolveApiUrl } from './apiUrl';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { databaseDriver } from './databaseDriver';
import { files } from './files';
import { keystore } from './keystore';
import { links } from './links';
import { notificationScheduler } from './notifications';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';

export function createNativeServices(): Services {
  return {
    apiUrl: resolveApiUrl(API_URL, __DEV__),
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
    clock,
    keystore,
    settingsStorage: createAsyncStorage('settings'),
    databaseDriver,
    connectivity,
    notifications: notificationScheduler,
    links,
    createPushGateway: createWebSocketPushGateway,
    widget: androidWidget,
    photoPicker,
    files,
    shareSheet,
    DatePicker,
    BarCanvas,
  };
}
