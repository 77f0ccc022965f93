import {
  drawBox,
  drawCircle,
  drawRectangle,
  drawShadow,
  drawSphere,
  drawStroke,
  drawText,
  drawVerticalCylinder,
  repeatShape,
  transformShapes,
  type Bounds,
} from './shapes';

export const PVC_COLOR = '#59636b';
export const STEEL_COLOR = '#b4bdc2';
export const DARK_COLOR = '#1d262b';
export const HOUSING_COLOR = '#12736d';
export const ACID_COLOR = '#ea7a1e';
const HOSE_COLOR = '#e9e6d2';

export function drawTiledWall(color: string): string {
  const tileShades = ['#ffffff1c', '#ffffff30', '#ffffff0c', '#ffffff24', '#ffffff14'];
  return (
    drawRectangle([0, 0, 800, 600], color) +
    repeatShape(88, index => {
      const row = Math.floor(index / 8);
      const bounds: Bounds = [(index % 8) * 116 - (row % 2) * 58, row * 58 - 12, 113, 55];
      return (
        drawRectangle(bounds, '#ffffff28', 2) +
        drawRectangle(bounds, tileShades[(index * index + row) % 5] ?? 'none', 2)
      );
    })
  );
}

export function drawScrew(x: number, y: number): string {
  return drawSphere(x, y, 6, STEEL_COLOR) + drawStroke(`M${x - 3} ${y - 2}l6 4`, DARK_COLOR, 1.4);
}

export function drawPanel(bounds: Bounds, color: string): string {
  const [x, y, width, height] = bounds;
  return [
    drawShadow(bounds),
    drawRectangle([x + 3, y + 4, width, height], '#4b565c', 10),
    drawBox(bounds, color, 10),
    repeatShape(4, index =>
      drawScrew(index % 2 ? x + width - 15 : x + 15, index < 2 ? y + 15 : y + height - 15),
    ),
  ].join('');
}

export function drawHose(path: string, color = HOSE_COLOR, width = 10): string {
  return [
    transformShapes(
      'translate(6 8)',
      drawStroke(path, '#00000012', width + 6),
      drawStroke(path, '#00000018', width),
    ),
    drawStroke(path, '#00000066', width + 1.5),
    drawStroke(path, color, width),
    transformShapes('translate(-1.5 -1.5)', drawStroke(path, '#ffffff60', width / 4)),
  ].join('');
}

/** A ribbed union nut on a vertical line, centered on `centerX`. */
export function drawUnion(centerX: number, y: number, width = 38, color = DARK_COLOR): string {
  const left = centerX - width / 2;
  const height = width * 0.6;
  return (
    drawVerticalCylinder([left, y, width, height], color, 4) +
    repeatShape(6, index =>
      drawStroke(
        `M${left + ((index + 1) * width) / 7} ${y + 3}v${height - 6}`,
        '#00000048',
        width / 24,
      ),
    )
  );
}

export function drawVerticalPipe(centerX: number): string {
  return [
    drawShadow([centerX - 22, -20, 44, 640]),
    drawVerticalCylinder([centerX - 22, 0, 44, 600], PVC_COLOR, 0),
    drawVerticalCylinder([centerX - 30, 70, 60, 14], STEEL_COLOR),
    drawVerticalCylinder([centerX - 29, 250, 58, 80], PVC_COLOR, 12),
    drawUnion(centerX, 218, 68, PVC_COLOR),
    drawUnion(centerX, 322, 68, PVC_COLOR),
    drawBox([centerX - 11, 236, 22, 96], '#cf3227', 10),
    drawSphere(centerX, 290, 16, '#cf3227'),
    drawVerticalCylinder([centerX - 22, 410, 44, 70], '#23874b', 0),
    drawStroke(`M${centerX} 466v-42m-10 13l10 -13l10 13`, '#fff', 4),
  ].join('');
}

export function drawGauge(x: number, y: number): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawVerticalCylinder([-8, 36, 16, 40], '#b8923c'),
    drawCircle(5, 7, 45, '#00000028'),
    drawSphere(0, 0, 44, STEEL_COLOR),
    drawCircle(0, 0, 36, '#fafaf4'),
    repeatShape(11, index =>
      transformShapes(
        `rotate(${index * 27 - 135})`,
        drawStroke('M0 -32v6', index > 8 ? '#cf3227' : DARK_COLOR, 1.8),
      ),
    ),
    drawText('bar', 0, 24, 10, PVC_COLOR),
    drawStroke('M5 6L-18 -21', '#cf3227', 2.5),
    drawSphere(0, 0, 4.5, DARK_COLOR),
  );
}

export function drawLabel(text: string, centerX: number, y: number, color = ACID_COLOR): string {
  const width = text.length * 9.5 + 18;
  return (
    drawBox([centerX - width / 2, y, width, 24], color, 3) +
    drawText(text, centerX, y + 17, 13, '#fff')
  );
}

export function drawWarningSign(x: number, y: number, text: string): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawPanel([0, 0, 124, 150], '#fbfaf3'),
    `<path d="M62 26l42 70h-84z" fill="#f7c719" stroke="${DARK_COLOR}" stroke-width="5" stroke-linejoin="round"/>`,
    drawText('!', 62, 88, 44, DARK_COLOR),
    drawText(text, 62, 120, 14, DARK_COLOR),
  );
}

/** Mineral deposits, scattered by the golden angle within `radius` of a center. */
export function drawDeposits(x: number, y: number, radius: number, color: string): string {
  return repeatShape(70, index => {
    const distance = radius * Math.sqrt(index / 70);
    return drawCircle(
      x + distance * Math.cos(index * 2.4),
      y + 0.45 * distance * Math.sin(index * 2.4),
      1 + ((index * 7) % 5) * (1 - index / 90),
      color,
    );
  });
}
