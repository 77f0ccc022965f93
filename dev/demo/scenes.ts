export const SCENE_INDEXES = {
  pump: 0,
  controller: 1,
  tank: 2,
  footValve: 3,
  flowCell: 4,
  injectionValve: 5,
};
export const SCENE_COUNT = Object.keys(SCENE_INDEXES).length;

export function drawPlantRoomScene(index: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600"><rect width="800" height="600" fill="#cfd8d6"/><circle cx="400" cy="300" r="${80 + 10 * (index % SCENE_COUNT)}" fill="#0f766e"/></svg>`;
}
