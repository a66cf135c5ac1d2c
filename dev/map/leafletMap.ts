import type { MapComponents } from "@/services/map";
import { MapView } from "./MapView";
import { Marker } from "./Marker";
import { Circle, Polygon, Polyline } from "./shapes";
import { UrlTile } from "./UrlTile";

/** The props of react-native-maps that the app uses, implemented on Leaflet. */
export const leafletMap: MapComponents = { Circle, MapView, Marker, Polygon, Polyline, UrlTile };
