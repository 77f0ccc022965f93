export interface Lifecycle {
  isInForeground: () => boolean;
  subscribe: (onChange: (isInForeground: boolean) => void) => () => void;
}
