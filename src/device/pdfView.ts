export type PdfFailure = 'passwordProtected' | 'damaged';

/** The view fills its parent, scrolls vertically and zooms. */
export interface PdfViewProps {
  path: string;
  /** Also called once the file has loaded. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (failure: PdfFailure) => void;
}
