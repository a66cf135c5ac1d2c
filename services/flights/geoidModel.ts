import egm96Grid from "@/assets/terrain/egm96.json";
import { createGeoidModel } from "@/domain/recording/geoidGrid";

export const getGeoidHeightM = createGeoidModel(egm96Grid);
