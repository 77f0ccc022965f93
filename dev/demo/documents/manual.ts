import type { DemoSystem } from '../systems/definition';
import { composeDatasheetPage } from './datasheet';
import type { Block } from './pdf';

const OPERATION_PAGE: Block[] = [
  { heading: '1  How the system works' },
  {
    paragraph:
      'A small flow of sample water passes the sensors all the time. The controller compares each measured value with its set point and changes the stroke rate of the dosing pump to close the difference. Dosing stops when the sample flow stops, when a tank is empty, or when a pump has run for longer than its dosing time limit.',
  },
  { heading: '2  Before you work on it' },
  {
    paragraph:
      'Wear goggles, gloves and an apron, and know where the nearest eye wash is. A dosing line stays under pressure after the pump has stopped, so open the vent valve before you loosen a union. Give each chemical its own bund, funnel and suction lance.',
  },
  { heading: '3  Starting up' },
  { paragraph: '1. Check that the tank holds the product named on the suction line.' },
  { paragraph: '2. Open the sample valves and set a flow of 30 to 60 litres an hour.' },
  {
    paragraph:
      '3. Open the vent valve and run the pump until the return hose carries no more bubbles.',
  },
  { paragraph: '4. Close the vent valve and look at every joint while the pump runs.' },
  { paragraph: '5. Switch the controller to automatic, and stay until the value has settled.' },
  { heading: '4  Calibrating a sensor' },
  {
    paragraph:
      'Pause dosing and close the sample valves. Rinse the sensor with clean water, stand it in the reference solution and wait for a steady value before you confirm it. A pH electrode needs two buffers, pH 7 first. Replace it when its slope is below 50 mV per pH unit.',
  },
  { heading: '5  Shutting down' },
  {
    paragraph:
      'For a stop of more than a week, run the pump on clean water for ten minutes, then release the pressure. Store each sensor wet, in its cap. Drain the sample line if there is a risk of frost.',
  },
];

const MAINTENANCE_PAGE: Block[] = [
  { heading: '6  Maintenance' },
  {
    table: [
      ['Task', 'Interval', 'By'],
      ['Compare with a handheld test', 'Daily', 'Operator'],
      ['Check tanks, bunds and lines', 'Weekly', 'Operator'],
      ['Clean the sample strainer', 'Monthly', 'Operator'],
      ['Calibrate the sensors', 'Every 3 months', 'Technician'],
      ['Clean the injection valve', 'Every 3 months', 'Technician'],
      ['Replace diaphragm and seals', 'Yearly', 'Technician'],
      ['Replace the dosing hoses', 'Every 2 years', 'Technician'],
    ],
  },
  { heading: '7  Finding a fault' },
  {
    table: [
      ['What you see', 'Likely cause', 'What to do'],
      ['Pump runs, nothing is dosed', 'Air in the dosing head', 'Vent it; check the foot valve'],
      ['Delivery falls over weeks', 'Blocked injection valve', 'Clean or replace the valve'],
      ['Value swings widely', 'Stroke length too high', 'Shorten the stroke'],
      ['Value does not move', 'No sample flow', 'Clean the strainer'],
      ['Drips below the dosing head', 'Torn diaphragm', 'Stop the pump; replace it'],
      ['Tank empties with pump off', 'Siphoning', 'Replace the injection valve'],
    ],
  },
  { heading: '8  Records' },
  {
    paragraph:
      'Note the values as found and as left at every visit, with the parts that you replaced. Keep these reports with the monthly operating logs.',
  },
];

export function composeManual(system: DemoSystem): Block[][] {
  return [composeDatasheetPage(system, system.points), OPERATION_PAGE, MAINTENANCE_PAGE];
}
