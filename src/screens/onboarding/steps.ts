export const STEP_NAMES = [
  'welcome',
  'usage',
  'contacts',
  'files',
  'notifications',
  'suggestions',
  'launcher',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** The steps that consist of a picture and an explanation. */
export type IllustratedStepName = Exclude<StepName, 'launcher'>;

export interface StepProps {
  /** Goes to the next step, or ends onboarding after the last. */
  onNext: () => void;
}
