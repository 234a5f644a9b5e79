// Pin colour, gradient (dark to light) and Ionicon for each marker category.

export const CATEGORY_STYLES = {
  historical_marker: { color: '#E8743A', gradient: ['#3D2817', '#8B4423', '#D67843'], icon: 'flag' },
  park_site: { color: '#7A9B6A', gradient: ['#1F2A1A', '#3D5A38', '#8FB07A'], icon: 'leaf' },
  hot_spring: { color: '#88BBC7', gradient: ['#0F2230', '#1F4A66', '#88BBC7'], icon: 'water' },
  native_land: { color: '#C9A24B', gradient: ['#1F1A14', '#4A3A28', '#B89968'], icon: 'earth' },
  interpretive_sign: { color: '#D9788A', gradient: ['#1B1F3A', '#4F3970', '#C95F6E'], icon: 'trail-sign' },
};

export const INACTIVE_STYLE = { color: '#8A8C94', gradient: ['#1B1E27', '#3A3C45', '#8A8C94'] };

export function getMarkerStyle({ category, status = 'active' }) {
  return status === 'active'
    ? CATEGORY_STYLES[category]
    : { ...CATEGORY_STYLES[category], ...INACTIVE_STYLE };
}
