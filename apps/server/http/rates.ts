import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { API_LIMITS, RATE_LIMITS } from "@/packages/api/limits";
import { Refusal } from "../refusal";

const LIMITS = { ...RATE_LIMITS, messages: { count: API_LIMITS.socketMessagesPerSecond, seconds: 1 } };

export class RateRefusal extends Refusal {
  constructor(
    message: string,
    readonly retryAfterS: number,
  ) {
    super("tooFrequent", message);
  }
}

/** Counts one use by a user, address or socket, and refuses past the limit. */
export type SpendRate = (name: keyof typeof LIMITS, who: string) => Promise<void>;

/** Each process counts for itself. */
export function createRates(): SpendRate {
  const limiters = new Map<string, RateLimiterMemory>();
  return async (name, who) => {
    const { count, seconds } = LIMITS[name];
    const limiter = limiters.get(name) ?? new RateLimiterMemory({ points: count, duration: seconds });
    limiters.set(name, limiter);
    await limiter.consume(who).catch(({ msBeforeNext }: RateLimiterRes) => {
      const message = `Too many requests: the limit is ${count} in ${seconds} s.`;
      throw new RateRefusal(message, Math.ceil(msBeforeNext / 1000));
    });
  };
}
