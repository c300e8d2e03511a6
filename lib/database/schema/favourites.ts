export const FAVOURITES_SCHEMA = '';
