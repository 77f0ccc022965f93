import {
  ACID_COLOR,
  DARK_COLOR,
  drawHose,
  drawLabel,
  drawPanel,
  drawTiledWall,
  drawUnion,
  drawVerticalPipe,
  drawWarningSign,
  HOUSING_COLOR,
  PVC_COLOR,
} from './parts';
import { drawBox, drawRectangle, drawSphere, drawStroke, drawText, repeatShape } from './shapes';

const DISPLAY_COLOR = '#e6fbff';

export function drawControllerScene(): string[] {
  return [
    drawTiledWall('#b7b6a8'),
    drawVerticalPipe(706),
    drawWarningSign(50, 130, '230 V'),
    ...[DARK_COLOR, '#2563a8', DARK_COLOR, '#8a9297', ACID_COLOR].map(
      (color, index) =>
        drawHose(
          `M${290 + index * 55} 460C${290 + index * 55} 520 ${230 + index * 84} 500 ${230 + index * 84} 570`,
          color,
          8,
        ) + drawUnion(290 + index * 55, 452, 30, PVC_COLOR),
    ),
    drawBox([-10, 548, 680, 60], '#cfd4d4', 2),
    repeatShape(28, index => drawRectangle([index * 24, 552, 7, 18], '#00000055', 3)),
    drawPanel([222, 92, 356, 360], '#e7eae7'),
    drawBox([248, 120, 304, 306], HOUSING_COLOR, 14),
    drawText('POOL CONTROLLER CT-400', 400, 146, 13, '#d7f3ef'),
    drawRectangle([262, 158, 276, 186], DARK_COLOR, 8),
    drawBox([269, 165, 262, 172], '#0d3f66', 3),
    drawText('pH', 334, 190, 14, '#8fd3f0'),
    drawText('Cl mg/L', 466, 190, 14, '#8fd3f0'),
    drawText('7.21', 334, 238, 48, DISPLAY_COLOR),
    drawText('0.45', 466, 238, 48, DISPLAY_COLOR),
    drawStroke('M400 178v68M280 256h240M280 310h240', '#ffffff38', 1),
    drawStroke(
      'M282 276l24 2l20 -3l22 14l24 13l26 1l20 -16l22 -11l26 2l24 -3l28 2',
      '#5df0b4',
      2.5,
    ),
    drawText('AUTO · 762 mV · 28.1 °C', 400, 329, 13, DISPLAY_COLOR),
    '<path d="M269 165h120l-80 172h-40z" fill="#ffffff12"/>',
    ...['ESC', 'CAL', '–', '+', 'OK'].map(
      (text, index) =>
        drawRectangle([267 + index * 56, 361, 46, 36], '#00000050', 8) +
        drawBox([265 + index * 56, 358, 46, 36], '#eef1ee') +
        drawText(text, 288 + index * 56, 381, 14, DARK_COLOR),
    ),
    ...['#43e06d', '#f7c719', '#63241f'].map((color, index) =>
      drawSphere(376 + index * 24, 411, 5, color),
    ),
    drawLabel('PANEL A1', 400, 48, DARK_COLOR),
  ];
}
