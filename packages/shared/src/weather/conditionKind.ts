/** Ordered by importance to a rider, so "Sunny then Blowing Dust" is dust. */
const CONDITION_PATTERNS = [
  ["thunderstorm", /thunder|t-storm/i],
  ["dust", /dust|sand/i],
  ["snow", /snow|sleet|hail/i],
  ["rain", /rain|shower|drizzle/i],
  ["wind", /wind|breezy|blustery/i],
  ["fog", /fog|mist/i],
  ["haze", /haze|smoke/i],
  ["partlyCloudy", /partly/i],
  ["cloudy", /cloudy|overcast/i],
  ["clear", /sunny|clear|fair|hot/i],
] as const;

export type ConditionKind = (typeof CONDITION_PATTERNS)[number][0] | "unknown";

/** Classifies the National Weather Service's free-text condition, to select an icon. */
export function classifyCondition(condition: string): ConditionKind {
  return CONDITION_PATTERNS.find(([, pattern]) => pattern.test(condition))?.[0] ?? "unknown";
}
