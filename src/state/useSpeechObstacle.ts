import type { SpeechObstacle } from '@/domain/dictation';
import { speech } from '@/services/speech';
import { useDeviceStatus, type DeviceStatus } from './useDeviceStatus';

export function useSpeechObstacle(): DeviceStatus<SpeechObstacle | null> {
  return useDeviceStatus('speech', speech.findObstacle);
}
