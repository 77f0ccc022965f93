import { useEffect, useMemo } from 'react';
import { renderSVG } from 'uqr';
import { useStore } from 'zustand';
import type { ViewfinderProps } from '../../fakes/fakeCameraViews';
import { getSceneUrl } from '../canvasImaging';
import type { Preview } from '../preview';

export function createViewfinder({ store }: Preview) {
  const selectNextScene = () => store.setState(state => ({ sceneIndex: state.sceneIndex + 1 }));

  return function Viewfinder({ qrPayload, isTorchOn }: ViewfinderProps) {
    const sceneIndex = useStore(store, state => state.sceneIndex);
    const sceneUrl = useMemo(() => getSceneUrl(sceneIndex), [sceneIndex]);
    useEffect(() => selectNextScene, []);

    return (
      <div className={isTorchOn === false ? 'viewfinder dimmed' : 'viewfinder'}>
        <img src={sceneUrl} alt="" draggable={false} />
        {qrPayload && (
          <figure className="qr-label">
            <img src={`data:image/svg+xml,${encodeURIComponent(renderSVG(qrPayload))}`} alt="" />
          </figure>
        )}
      </div>
    );
  };
}
