export function AnswerSettings(): null {
  return null;
}
