/** The part of AsyncStorage that the client uses. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Cipher {
  seal(plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the bytes were altered, or sealed with another key. */
  open(sealed: Uint8Array): Promise<Uint8Array>;
}

export interface DeviceCrypto {
  newId(): string;
  /** Makes the key of that name on first use. */
  cipherFor(name: string): Promise<Cipher>;
}

export interface Gzip {
  pack(text: string): Promise<Uint8Array>;
  unpack(bytes: Uint8Array): Promise<string>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels. */
  after(milliseconds: number, callback: () => void): () => void;
}

/** The copies of the app that share one storage: a browser's tabs, or a phone's only one. */
export interface Tabs {
  exclusive<Result>(lockName: string, work: () => Promise<Result>): Promise<Result>;
  /** Tells the others that storage has changed. */
  announce(): void;
  onAnnouncement(callback: () => void): () => void;
}

export interface Device {
  storage: DeviceStorage;
  /** Null in a browser, whose refresh token is an HttpOnly cookie. */
  secrets: Secrets | null;
  crypto: DeviceCrypto;
  gzip: Gzip;
  clock: Clock;
  tabs: Tabs;
  nextPaint(): Promise<unknown>;
}
