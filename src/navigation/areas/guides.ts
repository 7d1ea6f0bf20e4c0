import { GuideDetailScreen } from '../../screens/guides/GuideDetailScreen';
import { GuidesScreen } from '../../screens/guides/GuidesScreen';
import type { Area } from '../area';

export const guides: Area = {
  tabs: { Guides: { component: GuidesScreen } },
  screens: { GuideDetail: { component: GuideDetailScreen, access: 'public', path: 'guides/:stateCode' } },
};
