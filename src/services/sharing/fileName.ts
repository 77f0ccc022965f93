/** At 4 bytes a character, this leaves room for an extension within the file systems' 255 bytes. */
const MAX_CHARACTER_COUNT = 60;
const DEFAULT_TITLE = 'Doseline';

/** Reserved on the phone, or on a recipient's Windows computer. */
const RESERVED_CHARACTERS = /[/\\:|]/g;
/** Includes direction overrides, with which a title could disguise the extension. */
const OMITTED_CHARACTERS = /[*?"<>\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** `#` and `%` stay, because the share adapter percent-encodes the path. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(OMITTED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const suffix = `.${extension}`;
  const stem = safeTitle.toLowerCase().endsWith(suffix)
    ? safeTitle.slice(0, -suffix.length)
    : safeTitle;
  const shortStem = [...stem].slice(0, MAX_CHARACTER_COUNT).join('');
  return (shortStem.replace(/[. ]+$/, '') || DEFAULT_TITLE) + suffix;
}
