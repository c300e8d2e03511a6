export type DeviceRoutes = {
  PhoneStatus: undefined;
  Settings: undefined;
};
