/** Shown under every topic. */
export const GENERAL_ADVICE =
  'Your own safety comes first. Shelter and insulate any casualty who is not overheated. For NHS advice that is not an emergency, call 111.';

export const PARACETAMOL_STEP =
  'For pain, an adult can take paracetamol: 500 mg to 1 g, at least 4 hours apart, and no more than 4 g in 24 hours. Anyone under 50 kg should get advice first.';

export const CPR_STEP = 'If they are unresponsive and not breathing normally, start CPR.';

/** Splits a comma-separated list, so that a topic's keywords take a few lines instead of one line each. */
export function splitKeywords(list: string): string[] {
  return list.split(',').map((keyword) => keyword.trim());
}
