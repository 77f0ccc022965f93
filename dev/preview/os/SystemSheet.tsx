import type { ReactNode } from 'react';
import { Glyph } from '../Glyph';

interface SystemSheetProps {
  title: string;
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SystemSheet({ title, isFullHeight, onClose, children }: SystemSheetProps) {
  return (
    <div className="scrim">
      <div
        className={isFullHeight ? 'sheet full-height' : 'sheet'}
        role="dialog"
        aria-label={title}>
        <header>
          <h2>{title}</h2>
          <button aria-label="Close" onClick={onClose}>
            <Glyph name="xmark" />
          </button>
        </header>
        {children}
      </div>
    </div>
  );
}
