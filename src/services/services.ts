import type { ComponentType } from 'react';

import type { Entitlement, PlanOfferId, PlanOfferList } from '@/services/api/types';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

/** The account's files on the device. A `path` is relative, such as `audio/<storyId>/standard.mp3`. */
export interface FileStore {
  /** Resolves to null for a missing file. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Leaves no partial file when it fails. */
  downloadFile(source: RemoteFile, path: string): Promise<void>;
  uploadFile(path: string, destination: RemoteFile): Promise<void>;
  /** Resolves to a URI that the audio player can open, or null for a missing file. */
  getUri(path: string): Promise<string | null>;
  removeFile(path: string): Promise<void>;
  /** The empty path removes every file. */
  removeDirectory(path: string): Promise<void>;
  getDirectoryByteCount(path: string): Promise<number>;
}

export interface Documents {
  /** Inlines a bundled image or font, because printed HTML cannot load local files on iOS. */
  getAssetDataUri(asset: number): Promise<string>;
  /** Renders `html` to a US Letter PDF at `path` in the file store. */
  printPdf(html: string, path: string): Promise<void>;
  /** Opens the share sheet with a file of the file store. */
  shareFile(path: string, type: 'pdf' | 'zip'): Promise<void>;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface Billing {
  getPlans(): Promise<PlanOfferList>;
  purchase(offerId: PlanOfferId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  onChange: (date: Date) => void;
}

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  files: FileStore;
  documents: Documents;
  billing: Billing;
  /** Calls `listener` with the API's reachability and returns the function that unsubscribes. */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Themes the system's own surfaces, such as the keyboard. */
  setSystemColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  DatePicker: ComponentType<DatePickerProps>;
}

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
