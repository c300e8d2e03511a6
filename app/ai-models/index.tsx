export function AiModelsScreen(): null {
  return null;
}
