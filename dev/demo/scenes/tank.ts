import {
  ACID_COLOR,
  DARK_COLOR,
  drawHose,
  drawLabel,
  drawTiledWall,
  drawUnion,
  drawWarningSign,
  PVC_COLOR,
} from './parts';
import {
  drawBox,
  drawHorizontalCylinder,
  drawRectangle,
  drawShadow,
  drawStroke,
  drawText,
  drawVerticalCylinder,
  repeatShape,
  transformShapes,
} from './shapes';

function drawCanister(x: number, y: number): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawShadow([0, 20, 104, 124]),
    drawStroke('M48 8v-20h40v22', '#1b4d8a', 11),
    drawUnion(24, -14, 30, '#cf3227'),
    drawBox([0, 0, 104, 144], '#2563a8', 16),
    drawBox([20, 42, 64, 66], '#f6f4ea', 3),
    drawText('pH –', 52, 70, 19, DARK_COLOR),
    drawText('25 kg', 52, 94, 13, PVC_COLOR),
  );
}

export function drawTankScene(): string[] {
  return [
    drawTiledWall('#a7b6bf'),
    drawBox([0, 430, 800, 170], '#8a6555', 0),
    repeatShape(11, index =>
      drawStroke(`M${index * 80} 430L${index * 140 - 300} 600`, '#00000030', 2),
    ),
    drawStroke('M0 431h800M0 466h800M0 514h800M0 578h800', '#00000030', 2),
    drawWarningSign(62, 110, 'ACID'),
    drawCanister(668, 340),
    drawCanister(606, 380),
    drawShadow([290, 160, 236, 300]),
    drawShadow([226, 470, 350, 84]),
    '<path d="M262 410h276l40 48h-356z" fill="#10171a" stroke="#39444a" stroke-width="6"/>',
    drawHose('M446 112C446 40 520 70 560 50S600 10 604 -10'),
    drawHose('M454 120C480 80 600 110 810 70', DARK_COLOR, 4),
    drawVerticalCylinder([437, 104, 18, 56], PVC_COLOR),
    drawUnion(446, 132, 40, ACID_COLOR),
    drawUnion(358, 118, 76),
    drawRectangle([286, 150, 228, 304], '#f3f0e0', 34),
    drawRectangle([286, 226, 228, 226], '#dcc87c90'),
    drawStroke('M287 226Q400 238 513 226', '#a8914490', 2),
    drawRectangle([440, 152, 12, 296], '#00000014'),
    drawRectangle([286, 150, 228, 330], 'url(#vertical)', 34),
    repeatShape(11, index =>
      drawStroke(`M304 ${204 + index * 21}h${index % 2 ? 8 : 14}`, PVC_COLOR, 1.5),
    ),
    repeatShape(6, index =>
      drawText(String(60 - index * 10), 330, 208 + index * 42, 11, PVC_COLOR),
    ),
    drawBox([354, 262, 118, 146], '#ffffff', 4),
    drawLabel('pH MINUS', 413, 270),
    drawStroke('M413 304l32 32l-32 32l-32 -32z', '#cf3227', 5),
    drawText('!', 413, 349, 36, DARK_COLOR),
    drawText('Sulphuric acid 37 %', 413, 393, 10, DARK_COLOR),
    drawBox([230, 462, 340, 92], '#e8b616', 10),
    repeatShape(8, index => drawVerticalCylinder([248 + index * 42, 474, 10, 74], '#d9a70f')),
    drawHorizontalCylinder([216, 452, 368, 20], '#f2c321', 6),
    drawLabel('ACID ONLY', 400, 496, DARK_COLOR),
  ];
}
