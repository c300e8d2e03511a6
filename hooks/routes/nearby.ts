export type NearbyRoutes = {
  /** With `paths`, the screen opens ready to send them. */
  NearbyShare: { paths?: string[] } | undefined;
};
