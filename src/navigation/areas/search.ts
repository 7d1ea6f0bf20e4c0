import { BoatDetailScreen } from '../../screens/search/BoatDetailScreen';
import { FindScreen } from '../../screens/search/FindScreen';
import { ShortlistScreen } from '../../screens/search/ShortlistScreen';
import type { Area } from '../area';

export const search: Area = {
  tabs: { Find: { component: FindScreen } },
  screens: {
    BoatDetail: { component: BoatDetailScreen, access: 'public', path: 'find/boats/:boatId' },
    Shortlist: { component: ShortlistScreen, access: 'public', path: 'find/shortlist' },
  },
};
