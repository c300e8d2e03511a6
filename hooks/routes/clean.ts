export type CleanRoutes = {
  Duplicates: undefined;
};
