import type { NamedFile, Phone, SharedContent } from '../../fakes/phone';
import { Glyph } from '../Glyph';
import { SystemSheet } from './SystemSheet';

function saveFile({ name, bytes }: NamedFile, type: string): void {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function SharePreviewSheet({ phone, content }: { phone: Phone; content: SharedContent }) {
  return (
    <SystemSheet title="Share" onClose={() => phone.prompts.share.submitAnswers('close')}>
      {'text' in content ? (
        <p className="sheet-row shared-text">{content.text}</p>
      ) : (
        content.files.map((file, index) => (
          <div key={index} className="sheet-row shared-file">
            <Glyph name={content.mediaType === 'application/pdf' ? 'file-pdf' : 'file-image'} />
            <div>
              <strong>{file.name}</strong>
              <small>
                {content.mediaType} · {file.bytes.length.toLocaleString('en-GB')} bytes
              </small>
            </div>
            <button className="button" onClick={() => saveFile(file, content.mediaType)}>
              Save
            </button>
          </div>
        ))
      )}
    </SystemSheet>
  );
}
