/** Holds one secret. On iOS it survives a reinstall of the app. */
export interface Keychain {
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
  deleteSecret: () => Promise<void>;
}
