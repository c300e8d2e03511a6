export type DeviceRoutes = {
  PhoneStatus: undefined;
  Settings: undefined;
  WidgetHelp: undefined;
  ReportedReplies: undefined;
  Privacy: undefined;
  Licences: undefined;
};
