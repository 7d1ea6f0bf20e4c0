const light = {
  sea: '#c3dce6',
  shallows: 'rgba(255, 255, 255, 0.2)',
  land: '#f6f3ea',
  shore: '#8fb0bf',
  border: '#d3ccb9',
  city: '#243b53',
  town: '#566d84',
};

export type ChartInks = typeof light;

const dark: ChartInks = {
  sea: '#0c1f30',
  shallows: 'rgba(124, 203, 214, 0.05)',
  land: '#26384a',
  shore: '#4b6a83',
  border: '#41566b',
  city: '#e4ebf2',
  town: '#a9bccf',
};

export const chartInks = (isDark: boolean) => (isDark ? dark : light);
