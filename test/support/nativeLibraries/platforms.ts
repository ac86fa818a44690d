export const PLATFORMS = ['ios', 'android'] as const;
