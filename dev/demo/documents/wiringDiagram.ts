import type { DemoSystem } from '../systems/definition';
import type { Block, Drawing } from './pdf';

interface Circuit {
  name: string;
  conductors: string[];
  cable: string;
}

const MAINS_CONDUCTORS = ['L', 'N', 'PE'];
const CIRCUIT_HEIGHT = 66;
const CONDUCTOR_SPACING = 14;

function listCircuits({ components, points }: DemoSystem): Circuit[] {
  return [
    { name: 'Supply 230 V, 50 Hz', conductors: MAINS_CONDUCTORS, cable: '3 × 1.5 mm²' },
    ...components
      .filter(({ componentType }) => componentType === 'Pump')
      .map(({ name }) => ({ name, conductors: MAINS_CONDUCTORS, cable: '3 × 1.0 mm²' })),
    ...points.map(({ name }) => ({
      name: `${name}, 4–20 mA`,
      conductors: ['+', '–', 'Screen'],
      cable: '2 × 0.5 mm², screened',
    })),
  ];
}

function drawCircuit({ name, conductors, cable }: Circuit, index: number): Omit<Drawing, 'height'> {
  const top = 34 + index * CIRCUIT_HEIGHT;
  const paths = [`M340 ${top} h155 v50 h-155 z`];
  const labels: Drawing['labels'] = [
    [`X${index + 1}`, 58, top + 28],
    [name, 350, top + 22],
    [cable, 350, top + 36],
  ];
  conductors.forEach((conductor, conductorIndex) => {
    const y = top + 11 + conductorIndex * CONDUCTOR_SPACING;
    paths.push(`M84 ${y - 7} h26 v14 h-26 z`, `M110 ${y} H340`);
    labels.push([String(conductorIndex + 1), 94, y + 3], [conductor, 120, y - 3]);
    if (conductor === 'L') {
      paths.push(`M210 ${y - 4} h28 v8 h-28 z`);
      labels.push([`F${index + 1}`, 243, y - 3]);
    }
  });
  return { paths, labels };
}

export function composeWiringDiagram(system: DemoSystem): Block[][] {
  const circuits = listCircuits(system);
  const parts = circuits.map(drawCircuit);
  const height = 34 + circuits.length * CIRCUIT_HEIGHT;
  const drawing: Drawing = {
    height,
    paths: [`M0 4 h110 V${height} h-110 z`, ...parts.flatMap(part => part.paths)],
    labels: [['Control panel A1', 10, 21], ...parts.flatMap(part => part.labels)],
  };
  const rows = circuits.map(({ name, cable }, index) => [`X${index + 1}`, name, cable]);
  return [
    [{ heading: 'Field connections' }, { drawing }],
    [
      { heading: 'Cable schedule' },
      { table: [['Terminal strip', 'Circuit', 'Cable'], ...rows] },
      { heading: 'Notes' },
      {
        paragraph:
          'Isolate and lock off the supply before opening the panel. Earth each screen at the panel only, and run signal cables in their own trunking.',
      },
    ],
  ];
}
