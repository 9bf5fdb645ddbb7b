/** Past any of these the engine refuses at once. */
export const LIMITS = {
  requestLength: 1_000,
  textLength: 500_000,
  nesting: 200,
  callDepth: 100_000,
  levelsAdded: 100_000,
  degree: 100,
  /** Hermes holds a BigInt of about 19,700 digits. */
  exactDigits: 15_000,
  marks: 1_000,
} as const;

export type Limit = keyof typeof LIMITS;
