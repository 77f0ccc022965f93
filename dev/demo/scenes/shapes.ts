/** Coordinates are in the scenes' 800 × 600 view box. */
export type Bounds = [x: number, y: number, width: number, height: number];

export function drawRectangle([x, y, width, height]: Bounds, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(text: string, x: number, y: number, size: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${text}</text>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function drawBox(bounds: Bounds, fill: string, radius = 8): string {
  return drawRectangle(bounds, fill, radius) + drawRectangle(bounds, 'url(#box)', radius);
}

export function drawVerticalCylinder(bounds: Bounds, fill: string, radius = 3): string {
  return drawRectangle(bounds, fill, radius) + drawRectangle(bounds, 'url(#vertical)', radius);
}

export function drawHorizontalCylinder(bounds: Bounds, fill: string, radius = 3): string {
  return drawRectangle(bounds, fill, radius) + drawRectangle(bounds, 'url(#horizontal)', radius);
}

export function drawSphere(x: number, y: number, radius: number, fill: string): string {
  return drawCircle(x, y, radius, fill) + drawCircle(x, y, radius, 'url(#sphere)');
}

/** The light comes from the top left in every scene. */
export function drawShadow([x, y, width, height]: Bounds): string {
  return `<g filter="url(#blur)">${drawRectangle([x + 10, y + 14, width, height], '#08141a70', 12)}</g>`;
}

const CYLINDER_STOPS = `
  <stop stop-color="#000" stop-opacity=".25"/><stop offset=".1" stop-color="#000" stop-opacity="0"/>
  <stop offset=".1" stop-color="#fff" stop-opacity="0"/><stop offset=".26" stop-color="#fff" stop-opacity=".45"/>
  <stop offset=".52" stop-color="#fff" stop-opacity="0"/><stop offset=".52" stop-color="#000" stop-opacity="0"/>
  <stop offset="1" stop-color="#000" stop-opacity=".42"/>`;

function createLightStops(highlightOpacity: number, shadeOpacity: number): string {
  return `
    <stop stop-color="#fff" stop-opacity="${highlightOpacity}"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".45" stop-color="#000" stop-opacity="0"/><stop offset="1" stop-color="#000" stop-opacity="${shadeOpacity}"/>`;
}

export const SHADING_DEFINITIONS = `<defs>
  <linearGradient id="vertical">${CYLINDER_STOPS}</linearGradient>
  <linearGradient id="horizontal" x2="0" y2="1">${CYLINDER_STOPS}</linearGradient>
  <linearGradient id="box" x2=".6" y2="1">${createLightStops(0.26, 0.22)}</linearGradient>
  <radialGradient id="sphere" cx=".35" cy=".3" r=".8">${createLightStops(0.6, 0.4)}</radialGradient>
  <radialGradient id="vignette" cx=".46" cy=".4" r=".8">${createLightStops(0.06, 0.5)}</radialGradient>
  <filter id="blur" x="-40%" y="-60%" width="180%" height="220%"><feGaussianBlur stdDeviation="8"/></filter>
</defs>`;
