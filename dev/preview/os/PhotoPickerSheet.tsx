import { useState } from 'react';
import { SCENE_INDEXES } from '../../demo/scenes';
import type { NamedFile, Phone } from '../../fakes/phone';
import { captureScene, getSceneUrl } from '../canvasImaging';
import { SystemSheet } from './SystemSheet';

async function readScene(sceneIndex: number): Promise<NamedFile> {
  return { name: `IMG_${sceneIndex}.jpg`, bytes: await captureScene(sceneIndex) };
}

async function readFile(file: File): Promise<NamedFile> {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function PhotoPickerSheet({ phone, maxCount }: { phone: Phone; maxCount: number }) {
  const [selection, setSelection] = useState<number[]>([]);
  const [isReading, setIsReading] = useState(false);

  function submitFiles(files: Promise<NamedFile>[]): void {
    if (isReading) return;
    setIsReading(true);
    void Promise.all(files).then(phone.prompts.photoPicker.submitAnswers);
  }

  function toggleScene(index: number): void {
    if (selection.includes(index)) setSelection(selection.filter(other => other !== index));
    else if (selection.length < maxCount) setSelection([...selection, index]);
  }

  return (
    <SystemSheet title="Select photos" onClose={() => submitFiles([])}>
      <div className="photo-grid">
        {Object.values(SCENE_INDEXES).map(index => (
          <label key={index}>
            <img src={getSceneUrl(index)} alt={`Photo ${index + 1}`} />
            <input
              type="checkbox"
              checked={selection.includes(index)}
              onChange={() => toggleScene(index)}
            />
          </label>
        ))}
      </div>
      <div className="sheet-row">
        <label className="button file-input">
          Browse files
          <input
            type="file"
            accept="image/*"
            multiple
            onChange={event => submitFiles([...(event.target.files ?? [])].map(readFile))}
          />
        </label>
        <button
          className="button filled"
          disabled={selection.length === 0 || isReading}
          onClick={() => submitFiles(selection.map(readScene))}>
          Add ({selection.length})
        </button>
      </div>
    </SystemSheet>
  );
}
