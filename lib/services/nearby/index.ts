export type NearbyServices = object;
