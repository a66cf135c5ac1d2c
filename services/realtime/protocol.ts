import type { ApiSchemas } from "@/services/api/client";

export type ClientMessage = ApiSchemas["ClientMessage"];
export type ServerEvent = ApiSchemas["ServerEvent"];
export type Acknowledgement = ApiSchemas["AckEvent"];
export type ChaseLink = ApiSchemas["ChaseLinkView"];
export type ChaseMessage = ApiSchemas["ChaseMessageView"];
export type LivePosition = ApiSchemas["Position"];
export type SharedPlan = ApiSchemas["SharedPlan"];
export type SharedPrediction = ApiSchemas["SharedPrediction"];
