export interface EncodingOptions {
  /** From 0 to 1. */
  quality: number;
  /** The factor applied to width and height; 1 keeps the resolution. */
  scale: number;
}

export interface ImageEncoder {
  /**
   * Encodes an image of any format that the phone decodes as an upright JPEG, and resolves with its
   * temporary path. Rejects when the source is not decodable.
   */
  encodeJpeg: (sourcePath: string, options: EncodingOptions) => Promise<string>;
}
