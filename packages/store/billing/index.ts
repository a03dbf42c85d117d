export { FREE, PLANS, type Entitlement, type Plan, type PlanOffer } from "./service";
export { entitlementChanged, sandboxSet, selectEntitlement, selectTier } from "./slice";
