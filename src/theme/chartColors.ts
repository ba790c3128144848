import { useTheme } from './useTheme';

/** Each reaches a contrast of 3:1 on a card. Neighbouring slices differ in lightness as well as hue. */
const light = {
  slices: ['#85552C', '#BC8720', '#466281', '#5E9A6C', '#A33D26', '#3A9A9C', '#754A7E', '#8C8B86'],
  created: '#BC8720',
  won: '#3A6A46',
};

const dark: typeof light = {
  slices: ['#B07A48', '#EBC573', '#6487AF', '#8CC49A', '#CF6450', '#74C6C7', '#A276AC', '#B5B1A7'],
  created: '#EBC573',
  won: '#569465',
};

export function useChartColors() {
  return useTheme().isDark ? dark : light;
}
