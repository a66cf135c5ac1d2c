import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { formatAge } from "@/i18n/formatter";
import { offlineText } from "@/i18n/offlineAreas";
import { useForecastStore } from "@/store/useForecastStore";

/** The age of the newest stored forecast. It opens the Winds screen, which fetches a new one. */
export function StoredWindsRow(): ReactNode {
  const now = useNow(MILLIS_PER_MINUTE);
  const fetchedAt = useForecastStore((state) => state.entries.at(0)?.fetchedAt);
  const { age, none, title } = offlineText.winds;
  return (
    <ListRow
      icon="weather-windy"
      onPress={() => router.push("/winds")}
      subtitle={fetchedAt === undefined ? none : age(formatAge(getAgeMillis(fetchedAt, now)))}
      title={title}
    />
  );
}
