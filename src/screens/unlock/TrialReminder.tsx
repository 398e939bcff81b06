export function TrialReminder(): null {
  return null;
}
