import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '@/create-app';
import { createNativeServices } from '@/services/native/native-services';

import { createBrowserServices } from './browser/browser-services';
import { fakeBilling } from './fake-billing';

const isBrowser = Platform.OS === 'web';
// The API runs on the machine that serves this bundle.
const { hostname } = isBrowser
  ? window.location
  : new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
const deviceServices = isBrowser ? createBrowserServices(apiUrl) : createNativeServices(apiUrl);

registerRootComponent(createApp({ ...deviceServices, billing: fakeBilling }));
