export const cleanScreens = <></>;
