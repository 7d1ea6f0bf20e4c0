import { ReportProblemScreen } from '../../screens/disputes/ReportProblemScreen';
import type { Area } from '../area';

export const disputes: Area = {
  screens: {
    ReportProblem: { component: ReportProblemScreen, access: 'private', path: 'report/:subject/:subjectId' },
  },
};
