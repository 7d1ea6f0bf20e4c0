import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedData } from '../services/device';

export const savedData: SavedData = AsyncStorage;
