import { createContext, use } from "react";

export const MapScaleContext = createContext(1);

/** Returns the metres that one screen point covers at the centre of the enclosing `MapCanvas`. */
export function useMapScale(): number {
  return use(MapScaleContext);
}
