import type { MapStyleElement } from 'react-native-maps';
import { chartInks } from '../theme/chartInks';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType: string, elementType = 'all') => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** A quiet chart: shore, roads and names, with no shops or sights to compete with the pins. */
export function mapStyle(isDark: boolean): MapStyleElement[] {
  const inks = chartInks(isDark);
  return [
    paint('all', 'geometry', inks.land),
    paint('all', 'labels.text.fill', inks.town),
    paint('all', 'labels.text.stroke', inks.land),
    paint('administrative', 'geometry.stroke', inks.shore),
    paint('administrative.locality', 'labels.text.fill', inks.city),
    paint('road', 'geometry', inks.border),
    paint('water', 'geometry', inks.sea),
    hide('poi'),
    hide('transit'),
    hide('road', 'labels.icon'),
  ];
}
