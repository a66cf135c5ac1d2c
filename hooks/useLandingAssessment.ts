import { startTransition, useEffect, useState } from "react";
import type { LandingAssessment } from "@/domain/assessment/assessLanding";
import type { LandingSubject } from "@/domain/assessment/landingSubject";
import { loadLandingAssessment } from "@/services/ground/loadLandingAssessment";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";
import { useServices } from "./useServices";
import { useZones } from "./useZones";

/** An assessment together with the landing that it describes. */
export interface AssessedLanding extends LandingSubject {
  assessment: LandingAssessment;
}

/**
 * Returns null until the first assessment is done, and the previous one while the next is computed.
 * It is repeated when the connection changes, which can bring missing ground tiles.
 */
export function useLandingAssessment(subject: LandingSubject): AssessedLanding | null {
  const services = useServices();
  const zones = useZones();
  const places = usePilotPlaceStore((state) => state.places);
  const intendedFieldId = useIntendedFieldStore((state) => state.field?.id ?? null);
  const [result, setResult] = useState<AssessedLanding | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const assessSubject = async (): Promise<void> => {
      const input = { ...subject, intendedFieldId, places, zones };
      const assessment = await loadLandingAssessment(services, input, controller.signal);
      if (assessment) {
        startTransition(() => setResult({ ...subject, assessment }));
      }
    };
    assessSubject();
    const unsubscribe = services.network.subscribe(assessSubject);
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [intendedFieldId, places, services, subject, zones]);

  return result;
}
