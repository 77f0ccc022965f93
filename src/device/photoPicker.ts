export interface PhotoPicker {
  /**
   * Opens the system picker for 1 to `maxCount` photos. The OS asks for no permission. Resolves
   * with temporary paths, or none when cancelled. A file's extension may not match its format.
   */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}
