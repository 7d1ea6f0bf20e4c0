import { testControls } from './testControls';

const address = testControls().apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!address) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

export const apiUrl: string = address;
