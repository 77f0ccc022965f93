/** Both functions also resolve when the user cancels. */
export interface ShareSheet {
  /** The files must be in the cache directory. Recipients see their file names. */
  shareFiles: (paths: string[], mediaType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
