// Follows expo-haptics' HapticsModule.swift and HapticsModule.kt.
import { deviceState, expoModule } from './nativeModule';

export const motor = deviceState(() => ({ felt: [] }));

expoModule('ExpoHaptics', { notificationAsync: async (type) => void motor.felt.push(type) });
