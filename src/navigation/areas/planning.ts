import { ChangeRequestScreen } from '../../screens/planning/ChangeRequestScreen';
import { CompareOffersScreen } from '../../screens/planning/CompareOffersScreen';
import { OfferFormScreen } from '../../screens/planning/OfferFormScreen';
import { OtherBoatsScreen } from '../../screens/planning/OtherBoatsScreen';
import { RequestFormScreen } from '../../screens/planning/RequestFormScreen';
import type { Area } from '../area';

export const planning: Area = {
  screens: {
    RequestForm: { component: RequestFormScreen, access: 'private', path: 'boats/:boatId/request' },
    ChangeRequest: { component: ChangeRequestScreen, access: 'private', path: 'requests/:requestId/change' },
    OtherBoats: {
      component: OtherBoatsScreen,
      access: 'private',
      path: 'requests/:requestId/other-boats',
      mode: 'family',
    },
    OfferForm: { component: OfferFormScreen, access: 'private', path: 'requests/:requestId/offer' },
    CompareOffers: {
      component: CompareOffersScreen,
      access: 'private',
      path: 'offers/compare',
      mode: 'family',
    },
  },
};
