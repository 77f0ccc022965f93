import {
  DARK_COLOR,
  drawGauge,
  drawHose,
  drawLabel,
  drawPanel,
  drawTiledWall,
  drawUnion,
  drawVerticalPipe,
  PVC_COLOR,
} from './parts';
import {
  drawBox,
  drawHorizontalCylinder,
  drawShadow,
  drawSphere,
  drawStroke,
  drawVerticalCylinder,
  repeatShape,
} from './shapes';

function drawProbe(centerX: number, color: string, label: string): string {
  return [
    drawHose(
      `M${centerX} 150C${centerX} 70 ${centerX + 70} 90 ${centerX / 2 + 320} -10`,
      DARK_COLOR,
      6,
    ),
    drawVerticalCylinder([centerX - 24, 272, 48, 140], '#6fc3dcb0', 20),
    drawVerticalCylinder([centerX - 9, 180, 18, 186], '#e6eef0', 6),
    drawStroke(`M${centerX} 280v84`, PVC_COLOR, 1.5),
    drawSphere(centerX, 370, 11, '#bfe9df'),
    drawVerticalCylinder([centerX - 13, 142, 26, 62], color, 6),
    drawUnion(centerX, 230, 50),
    repeatShape(7, index =>
      drawSphere(
        centerX + (index % 2 ? 16 : -15),
        292 + index * 16,
        1.5 + (index % 3),
        '#ffffffb0',
      ),
    ),
    drawLabel(label, centerX, 452, color),
  ].join('');
}

export function drawFlowCellScene(): string[] {
  return [
    drawTiledWall('#a9bbb0'),
    drawVerticalPipe(728),
    drawPanel([130, 70, 520, 460], '#2d5f86'),
    drawHose('M-10 470C90 480 110 402 170 402H262'),
    drawHose('M540 290H580C640 290 590 520 640 610'),
    drawGauge(196, 310),
    drawVerticalCylinder([174, 404, 44, 88], '#bfe0e8d0', 16),
    drawVerticalCylinder([186, 410, 20, 68], '#c8b27a'),
    drawUnion(196, 382, 56),
    drawShadow([258, 258, 288, 176]),
    drawHorizontalCylinder([240, 387, 24, 30], PVC_COLOR),
    drawHorizontalCylinder([540, 275, 26, 30], PVC_COLOR),
    drawBox([258, 258, 286, 178], '#d5edf3e0', 8),
    drawStroke('M262 402H500V290H540', '#6fc3dc', 12),
    drawVerticalCylinder([280, 278, 22, 130], '#8fd3e6', 8),
    repeatShape(9, index =>
      drawStroke(`M305 ${288 + index * 12}h${index % 2 ? 4 : 8}`, DARK_COLOR, 1),
    ),
    drawSphere(291, 324, 9, '#cf3227'),
    drawUnion(291, 240, 30, PVC_COLOR),
    drawProbe(356, '#2f7fd1', 'pH'),
    drawProbe(424, '#c99408', 'mV'),
    drawProbe(492, '#23874b', 'Cl'),
    '<path d="M330 260h60l-70 174h-60zM410 260h16l-70 174h-16z" fill="#ffffff2c"/>',
    drawStroke('M262 430V262H538', '#ffffffc0', 2),
  ];
}
