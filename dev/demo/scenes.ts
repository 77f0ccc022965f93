import { drawControllerScene } from './scenes/controller';
import { drawFlowCellScene } from './scenes/flowCell';
import { drawFootValveScene } from './scenes/footValve';
import { drawInjectionValveScene } from './scenes/injectionValve';
import { drawPumpScene } from './scenes/pump';
import { drawRectangle, SHADING_DEFINITIONS } from './scenes/shapes';
import { drawTankScene } from './scenes/tank';

export const SCENE_INDEXES = {
  pump: 0,
  controller: 1,
  tank: 2,
  footValve: 3,
  flowCell: 4,
  injectionValve: 5,
};
const SCENE_COUNT = Object.keys(SCENE_INDEXES).length;

const SCENES_BY_INDEX = {
  [SCENE_INDEXES.pump]: drawPumpScene,
  [SCENE_INDEXES.controller]: drawControllerScene,
  [SCENE_INDEXES.tank]: drawTankScene,
  [SCENE_INDEXES.footValve]: drawFootValveScene,
  [SCENE_INDEXES.flowCell]: drawFlowCellScene,
  [SCENE_INDEXES.injectionValve]: drawInjectionValveScene,
};

/** A 4:3 SVG whose subject fits a centered portrait crop. `index` wraps at `SCENE_COUNT`. */
export function drawPlantRoomScene(index: number): string {
  const drawScene = SCENES_BY_INDEX[index % SCENE_COUNT];
  if (!drawScene) throw new RangeError(`index is ${index}, expected a non-negative integer`);
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600"',
    ' font-family="Helvetica, Arial, sans-serif" font-weight="bold" text-anchor="middle">',
    SHADING_DEFINITIONS,
    ...drawScene(),
    drawRectangle([0, 0, 800, 600], 'url(#vignette)'),
    '</svg>',
  ].join('');
}
