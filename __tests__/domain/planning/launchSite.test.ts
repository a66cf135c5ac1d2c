import { getDestination } from "@/domain/geo/geodesy";
import { createLaunchAt } from "@/domain/planning/launchSite";

const SITE = {
  elevationM: 1547,
  id: "site",
  lat: 35.196_52,
  lon: -106.597_17,
  name: "Fiesta field",
};

describe("createLaunchAt", () => {
  it("keeps the name and elevation of the site that the pilot stands on", () => {
    const position = getDestination(SITE, 90, 200);

    expect(createLaunchAt(position, [SITE])).toEqual({
      ...position,
      elevationM: 1547,
      name: SITE.name,
    });
  });

  it("takes nothing from a site a kilometre away", () => {
    expect(createLaunchAt(getDestination(SITE, 90, 1000), [SITE])).toMatchObject({
      elevationM: null,
      name: null,
    });
  });
});
