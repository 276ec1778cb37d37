import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device without a motor refuses, and nothing is lost by that. */
export const buzz = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
