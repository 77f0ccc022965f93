import type { DemoSystem } from '../systems/definition';
import type { Block } from './pdf';

export const CHEMICALS = {
  sulfuricAcid: {
    productName: 'pH minus',
    substance: 'Sulphuric acid, 37 %',
    casNumber: '7664-93-9',
    unNumber: 'UN 2796',
    appearance: 'Clear, odourless liquid',
    ph: 'Below 1',
    density: '1.28 kg/L',
    reactivity:
      'Releases toxic chlorine gas on contact with hypochlorite. Heats up strongly with alkalis and when diluted: add the acid to the water, never the reverse.',
  },
  sodiumHypochlorite: {
    productName: 'liquid chlorine',
    substance: 'Sodium hypochlorite, 12 % active chlorine',
    casNumber: '7681-52-9',
    unNumber: 'UN 1791',
    appearance: 'Pale yellow liquid that smells of chlorine',
    ph: '12 to 13',
    density: '1.22 kg/L',
    reactivity:
      'Releases toxic chlorine gas on contact with any acid. Gives off oxygen in heat and sunlight, so the container needs a vented cap. Very toxic to aquatic life.',
  },
  sodiumHydroxide: {
    productName: 'caustic soda',
    substance: 'Sodium hydroxide, 30 %',
    casNumber: '1310-73-2',
    unNumber: 'UN 1824',
    appearance: 'Clear, slightly viscous liquid',
    ph: '14',
    density: '1.33 kg/L',
    reactivity:
      'Heats up strongly with acids. Attacks aluminium and zinc, releasing flammable hydrogen. May crystallise in a cold room.',
  },
};

export function composeSafetyDataSheet(system: DemoSystem): Block[][] {
  const chemical = CHEMICALS[system.chemical];
  return [
    [
      { heading: 'Product' },
      {
        table: [
          ['Name', chemical.productName],
          ['Contains', chemical.substance],
          ['CAS number', chemical.casNumber],
          ['Used for', system.systemType],
        ],
      },
      { heading: 'Hazards' },
      {
        paragraph:
          'DANGER. This liquid is corrosive. It burns the skin, can damage the eyes permanently and attacks many metals.',
      },
      { heading: 'First aid' },
      {
        paragraph:
          'Eyes: hold the lids open and rinse with running water for at least 15 minutes. Get medical help at once, and keep rinsing until it arrives.',
      },
      { paragraph: 'Skin: take off wet clothing under the safety shower and rinse thoroughly.' },
      {
        paragraph:
          'Swallowed: rinse the mouth and call the emergency services. Do not induce vomiting.',
      },
      { paragraph: 'Inhaled: move the person into fresh air and get medical advice.' },
      { heading: 'Spills' },
      {
        paragraph:
          'Keep others away and ventilate the room. Cover the floor drains. Take up the liquid with a mineral absorbent, never with sawdust or rags, and collect it in a labelled plastic drum.',
      },
      { heading: 'Storage' },
      {
        paragraph:
          'Keep the container upright in its own bund, in a ventilated room that can be locked.',
      },
    ],
    [
      { heading: 'Protective equipment' },
      {
        table: [
          ['Part of the body', 'Wear'],
          ['Eyes and face', 'Sealed goggles; a face shield when refilling'],
          ['Hands', 'Long chemical-resistant gloves'],
          ['Body and feet', 'PVC apron and rubber boots'],
        ],
      },
      { heading: 'Properties' },
      {
        table: [
          ['Property', 'Value at 20 °C'],
          ['Appearance', chemical.appearance],
          ['pH', chemical.ph],
          ['Density', chemical.density],
        ],
      },
      { heading: 'Reactivity' },
      { paragraph: chemical.reactivity },
      { heading: 'Transport and disposal' },
      {
        paragraph: `${chemical.unNumber}, class 8. Return empty containers to the supplier, and hand any residue to a licensed waste contractor.`,
      },
    ],
  ];
}
