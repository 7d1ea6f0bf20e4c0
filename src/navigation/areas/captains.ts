import { PapersDraftRestorer } from '../../features/captains/PapersDraftRestorer';
import { CaptainOnboardingScreen } from '../../screens/captains/CaptainOnboardingScreen';
import { CaptainPapersScreen } from '../../screens/captains/CaptainPapersScreen';
import { CaptainStatusScreen } from '../../screens/captains/CaptainStatusScreen';
import type { Area } from '../area';

export const captains: Area = {
  screens: {
    CaptainOnboarding: { component: CaptainOnboardingScreen, access: 'private', path: 'captain/onboarding' },
    CaptainPapers: { component: CaptainPapersScreen, access: 'private', path: 'captain/papers' },
    CaptainStatus: {
      component: CaptainStatusScreen,
      access: 'private',
      mode: 'captain',
      path: 'captain/status',
    },
  },
  whileSignedIn: [PapersDraftRestorer],
};
