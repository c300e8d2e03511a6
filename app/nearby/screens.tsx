export const nearbyScreens = <></>;
