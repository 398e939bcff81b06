export function SuggestionSettings(): null {
  return null;
}
