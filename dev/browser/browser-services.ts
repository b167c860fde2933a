import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { BrowserDatePicker } from './browser-date-picker';
import { browserDocuments } from './browser-documents';
import { browserFileStore } from './browser-file-store';

/** Stand-ins for the phone's APIs, for the browser preview and the end-to-end tests. */
export function createBrowserServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    apiUrl,
    secureStorage: AsyncStorage,
    files: browserFileStore,
    documents: browserDocuments,
    DatePicker: BrowserDatePicker,

    setSystemColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },

    // Starts online, because navigator.onLine is false on a machine with only a loopback interface.
    watchConnectivity(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), controller);
      window.addEventListener('offline', () => listener(false), controller);
      return () => controller.abort();
    },
  };
}
