export function useNearbyEvents(): void {}
