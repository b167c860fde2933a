import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';

import { checkoutBilling } from '@/services/checkout-billing';
import { NativeDatePicker } from '@/services/native/native-date-picker';
import { nativeDocuments } from '@/services/native/native-documents';
import { nativeFileStore } from '@/services/native/native-file-store';
import type { Services } from '@/services/services';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    files: nativeFileStore,
    documents: nativeDocuments,
    billing: checkoutBilling,
    DatePicker: NativeDatePicker,
    setSystemColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

    watchConnectivity(listener) {
      // The default probe goes to a third-party host.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.ok,
        useNativeReachability: false,
      });
      return NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
    },
  };
}
