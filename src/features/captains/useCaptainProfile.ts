import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { useRead } from '../../hooks/useRead';

export const useCaptainProfile = () => useRead(captainRoutes.profile, {}, { saved: 'always' });
