import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the sign-in across restarts. Only the SDK's React Native build has this persistence. */
export const nativeAuthPersistence = getReactNativePersistence(AsyncStorage);
