export { FREE, type Entitlement, type Plan, type PlanOffer } from "./service";
export { entitlementChanged, SANDBOX_BEHAVIOURS, sandboxSet, selectEntitlement, selectTier } from "./slice";
