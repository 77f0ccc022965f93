import {
  DARK_COLOR,
  drawDeposits,
  drawHose,
  drawScrew,
  drawUnion,
  PVC_COLOR,
  STEEL_COLOR,
} from './parts';
import {
  drawBox,
  drawCircle,
  drawRectangle,
  drawShadow,
  drawSphere,
  drawStroke,
  drawVerticalCylinder,
  repeatShape,
  transformShapes,
} from './shapes';

function drawSeal(x: number, y: number, radius: number): string {
  return drawHose(`M${x} ${y}a${radius} ${radius} 0 1 0 0.1 0`, DARK_COLOR, 7);
}

export function drawFootValveScene(): string[] {
  return [
    drawRectangle([0, 0, 800, 600], '#a87c4f'),
    repeatShape(60, index =>
      drawStroke(
        `M0 ${index * 11 - 20}q200 ${(index * 13) % 23} 400 4t400 ${(index * 7) % 13}`,
        index % 3 ? '#5c3a1a28' : '#ffe2b424',
        1 + (index % 4),
      ),
    ),
    drawStroke('M0 150h800M0 440h800', '#3c240f90', 3),
    transformShapes(
      'rotate(-6 400 300)',
      drawShadow([200, 60, 390, 470]),
      drawBox([196, 60, 408, 484], '#a9cdea', 3),
      repeatShape(39, index => drawStroke(`M200 ${72 + index * 12}h400`, '#ffffff26', 2)),
      drawStroke('M398 62l4 480M198 300l404 5', '#00000012', 3),
    ),
    transformShapes(
      'rotate(14 400 300)',
      drawShadow([346, 170, 112, 290]),
      drawHose('M400 140C400 60 370 20 300 -60', '#ded5a8', 24),
      drawVerticalCylinder([376, 150, 48, 60], PVC_COLOR),
      repeatShape(5, index => drawStroke(`M377 ${176 + index * 6}l46 -3`, '#00000060', 2)),
      drawUnion(400, 122, 78),
      drawVerticalCylinder([354, 204, 92, 110], '#d9d6c4', 12),
      drawStroke('M400 262v-38m-10 13l10 -13l10 13', '#00000048', 4),
      drawVerticalCylinder([346, 330, 108, 122], '#cfc9ad', 10),
      repeatShape(48, index =>
        drawRectangle(
          [355 + (index % 8) * 12, 356 + Math.floor(index / 8) * 14, 6, 10],
          '#2b2416c0',
          2,
        ),
      ),
      drawUnion(400, 276, 120, PVC_COLOR),
      drawVerticalCylinder([340, 442, 120, 24], '#ecebe2', 8),
      drawDeposits(386, 424, 40, '#9a5a1e90'),
      drawDeposits(418, 352, 32, '#b9823a80'),
    ),
    drawSeal(276, 190, 24),
    drawSeal(268, 270, 16),
    drawCircle(518, 428, 33, '#00000030'),
    drawSphere(513, 421, 32, '#e4dfc8'),
    drawCircle(513, 421, 18, '#8d8364'),
    drawCircle(513, 421, 12, '#5b7f9c'),
    drawStroke('M522 411l15 -12M526 418l16 -6M502 432l-11 12', '#5a3512', 2),
    drawCircle(528, 351, 15, '#00000030'),
    drawSphere(524, 345, 15, '#fbf7ea'),
    transformShapes(
      'rotate(-12 690 300)',
      drawShadow([672, 300, 36, 170]),
      drawVerticalCylinder([684, 110, 12, 200], STEEL_COLOR),
      drawVerticalCylinder([669, 296, 42, 176], '#cf3227', 18),
      drawVerticalCylinder([682, 330, 16, 116], DARK_COLOR, 8),
    ),
    repeatShape(4, index => drawScrew(90 + ((index * 37) % 60), 300 + index * 23)),
  ];
}
