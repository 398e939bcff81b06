/** A stored licence with `dayCount` days of use before the fake phone's today. */
export function createLicense(dayCount, changes = {}) {
  const activeDates = Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(2026, 10, index + 1)).toISOString().slice(0, 10),
  );
  return { activeDates, unlocked: false, reminderDueAt: null, ...changes };
}
