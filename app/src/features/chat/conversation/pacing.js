/** By the learner's level: Kkachi's speech rate, and the silence that ends a hands-free turn. */
export const PACING = {
  A1: { speechRate: 0.75, silenceLimitMs: 4000 },
  A2: { speechRate: 0.85, silenceLimitMs: 4000 },
  B1: { speechRate: 0.95, silenceLimitMs: 3000 },
  B2: { speechRate: 1, silenceLimitMs: 3000 },
  C1: { speechRate: 1, silenceLimitMs: 3000 },
};

export const TURN_TIME_LIMIT_MS = 60_000;
