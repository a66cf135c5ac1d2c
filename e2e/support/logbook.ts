import type { Phone } from "./phone";

/** Returns a GPX file of a 30-minute flight from Albuquerque that starts at 07:00 local time. */
export function createGpxFile(name: string, extraPoints = "") {
  const points = Array.from({ length: 181 }, (_, index) => {
    const time = new Date(Date.UTC(2025, 9, 4, 13) + index * 10_000).toISOString();
    const altitudeM = 1547 + 400 * Math.sin((Math.PI * index) / 180);
    return `<trkpt lat="${35.19 - index * 0.0003}" lon="-106.6"><ele>${altitudeM}</ele><time>${time}</time></trkpt>`;
  });
  const text = `<gpx><trk><name>${name}</name><trkseg>${points.join("\n")}${extraPoints}</trkseg></trk></gpx>`;
  return { buffer: Buffer.from(text), mimeType: "application/gpx+xml", name: "flight.gpx" };
}

function getReplayChart(phone: Phone) {
  return phone.page.getByRole("img", { name: /^Altitude over time/ }).last();
}

/** Taps the altitude chart at `fraction` of its width. */
export async function tapReplayChart(phone: Phone, fraction: number) {
  const chart = getReplayChart(phone);
  const { height, width } = await chart.boundingBox();
  await chart.click({ position: { x: fraction * width, y: height / 2 } });
}

export function getReplayLatitude(phone: Phone) {
  return phone.page.getByTestId("replay-balloon").last().getAttribute("data-lat");
}
