import { AddBoatScreen } from '../../screens/boats/AddBoatScreen';
import { BoatsScreen } from '../../screens/boats/BoatsScreen';
import { EditBoatScreen } from '../../screens/boats/EditBoatScreen';
import { OwnBoatScreen } from '../../screens/boats/OwnBoatScreen';
import type { Area } from '../area';

export const boats: Area = {
  tabs: { Boats: { component: BoatsScreen } },
  screens: {
    AddBoat: { component: AddBoatScreen, access: 'private', mode: 'captain', path: 'captain/boats/new' },
    OwnBoat: { component: OwnBoatScreen, access: 'private', mode: 'captain', path: 'captain/boats/:boatId' },
    EditBoat: {
      component: EditBoatScreen,
      access: 'private',
      mode: 'captain',
      path: 'captain/boats/:boatId/:section',
    },
  },
};
