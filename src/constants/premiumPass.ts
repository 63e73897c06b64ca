/** The Premium illustration looks the same in both themes. */
export const PASS_COLORS = {
  card: '#0B2A5B',
  gold: '#FFC857',
  text: '#FFFFFF',
  lines: ['#FF5D8F', '#3DD68C', '#5AA9FF'],
};
