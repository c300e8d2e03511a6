export const phoneStatusScreens = <></>;
