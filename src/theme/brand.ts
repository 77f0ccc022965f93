/** The same in both themes. `background` must equal that of the native launch screens. */
export const BRAND_COLORS = {
  background: '#0B4F4A',
  backgroundEnd: '#073A35',
  secondaryText: '#CFE9E5',
};
