import { FindScreen } from '../../screens/search/FindScreen';
import type { Area } from '../area';

export const search: Area = {
  tabs: { Find: { component: FindScreen } },
};
