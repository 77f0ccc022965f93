import {
  DARK_COLOR,
  drawDeposits,
  drawGauge,
  drawHose,
  drawLabel,
  drawScrew,
  drawTiledWall,
  drawUnion,
  PVC_COLOR,
  STEEL_COLOR,
} from './parts';
import {
  drawHorizontalCylinder,
  drawRectangle,
  drawShadow,
  drawStroke,
  drawText,
  drawVerticalCylinder,
  repeatShape,
  transformShapes,
} from './shapes';

function drawFlange(x: number): string {
  return [
    repeatShape(4, index =>
      drawHorizontalCylinder([x - 14, 322 + index * 58, 82, 16], STEEL_COLOR),
    ),
    drawHorizontalCylinder([x, 308, 54, 218], PVC_COLOR, 6),
    drawRectangle([x + 25, 308, 4, 218], DARK_COLOR),
  ].join('');
}

export function drawInjectionValveScene(): string[] {
  return [
    drawTiledWall('#b9b4a6'),
    drawShadow([-20, 60, 840, 34]),
    drawHorizontalCylinder([0, 60, 800, 30], '#b06f42', 0),
    repeatShape(3, index => drawHorizontalCylinder([90 + index * 240, 55, 16, 40], STEEL_COLOR)),
    drawShadow([-20, 366, 840, 140]),
    drawGauge(590, 276),
    drawHorizontalCylinder([0, 346, 800, 142], '#6b767e', 0),
    drawFlange(80),
    drawFlange(680),
    drawHorizontalCylinder([180, 346, 110, 142], '#23874b', 0),
    drawText('RETURN', 235, 408, 19, '#fff'),
    drawStroke('M205 436h60m-16 -12l16 12l-16 12', '#fff', 5),
    drawHose('M400 150C400 70 440 30 540 -14', undefined, 14),
    drawHorizontalCylinder([326, 334, 148, 166], PVC_COLOR, 12),
    repeatShape(4, index => drawScrew(index % 2 ? 456 : 344, index < 2 ? 396 : 456)),
    drawVerticalCylinder([364, 290, 72, 56], PVC_COLOR, 6),
    drawVerticalCylinder([378, 164, 44, 104], '#e1dfd2', 5),
    drawStroke('M400 194v36m-9 -12l9 12l9 -12', PVC_COLOR, 3.5),
    drawUnion(400, 140, 56),
    drawUnion(400, 250, 90, PVC_COLOR),
    drawStroke('M380 316q-4 40 0 84M396 320q3 26 0 48M420 318q4 56 -1 112', '#f3eed880', 5),
    drawDeposits(400, 311, 46, '#f6f1dce0'),
    drawDeposits(414, 318, 26, '#d9bd72b0'),
    drawDeposits(392, 250, 24, '#f6f1dcd0'),
    drawStroke('M378 184q-30 0 -48 26', DARK_COLOR, 1.5),
    transformShapes('rotate(-14 310 220)', drawLabel('DOSING', 310, 208)),
  ];
}
