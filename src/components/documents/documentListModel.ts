import type { DocumentCategory, SystemDocument } from '../../networking/generated/api';
import type { IconName } from '../Icon';

const SECTIONS: { category: DocumentCategory; title: string; icon: IconName }[] = [
  { category: 'document', title: 'Documents', icon: 'file-pdf' },
  { category: 'log', title: 'Logs', icon: 'file-lines' },
  { category: 'report', title: 'Report PDFs', icon: 'clipboard-check' },
];

export interface DocumentItem {
  type: 'document';
  key: string;
  document: SystemDocument;
  icon: IconName;
  isFirst: boolean;
  isLast: boolean;
}

type DocumentListItem = DocumentItem | { type: 'heading'; key: string; title: string };

/** Flattens the categories into the items of one virtualized list. Empty ones are omitted. */
export function createDocumentListItems(documents: SystemDocument[]): DocumentListItem[] {
  return SECTIONS.flatMap(({ category, title, icon }): DocumentListItem[] => {
    const items = documents
      .filter(document => document.category === category)
      .map((document, index, section): DocumentItem => ({
        type: 'document',
        key: document.id,
        document,
        icon,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      }));
    return items.length > 0 ? [{ type: 'heading', key: `#${category}`, title }, ...items] : [];
  });
}
