import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/create-app';
import { createNativeServices } from '@/services/native/native-services';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when this app was built');

registerRootComponent(createApp(createNativeServices(apiUrl)));
