export function TransfersScreen(): null {
  return null;
}
