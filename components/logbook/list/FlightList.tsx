import type { ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Column, Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import { Space } from "@/constants/Layout";
import { getFlightTotals } from "@/domain/logbook/flightList";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { useFlightSearch } from "@/hooks/logbook/useLogbook";
import { useFormatter } from "@/hooks/useFormatter";
import { formatNumber } from "@/i18n/formatter";
import { formatFlightMonth, getDurationQuantity, logbookText as text } from "@/i18n/logbook";
import { FlightRow } from "./FlightRow";

function TotalsCard({ summaries }: { summaries: readonly FlightSummary[] }): ReactNode {
  const format = useFormatter();
  const { distanceM, durationMillis, flightCount } = getFlightTotals(summaries);
  return (
    <Card>
      <Row isSpread isWrapping>
        <Stat label={text.totals.flights} quantity={{ value: formatNumber(flightCount) }} />
        <Stat label={text.totals.time} quantity={getDurationQuantity(durationMillis)} />
        <Stat label={text.totals.distance} quantity={format.distance(distanceM)} />
      </Row>
    </Card>
  );
}

/** The search box, and under it the totals and the flights that match, by month. */
export function FlightList({ summaries }: { summaries: FlightSummary[] }): ReactNode {
  const [query, setQuery] = useState("");
  const matches = useFlightSearch(summaries, query);

  // Months are compared for visible rows only, because each needs a time zone lookup.
  function renderFlight({ index, item }: ListRenderItemInfo<FlightSummary>): ReactElement {
    const month = formatFlightMonth(item);
    const previous = matches[index - 1];
    return (
      <Column gap="sm" style={styles.item}>
        {previous && formatFlightMonth(previous) === month ? null : (
          <AppText role="heading" style={styles.month} variant="subheading">
            {month}
          </AppText>
        )}
        <FlightRow summary={item} />
      </Column>
    );
  }

  return (
    <>
      <Column style={styles.search}>
        <TextBox
          autoCorrect={false}
          clearButtonMode="while-editing"
          isLabelHidden
          label={text.search.label}
          onChangeText={setQuery}
          placeholder={text.search.label}
          returnKeyType="search"
          value={query}
        />
      </Column>
      <RecyclingList
        contentContainerStyle={styles.list}
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            action={{ label: text.search.clear, onPress: () => setQuery("") }}
            body={text.search.noMatchBody}
            icon="magnify"
            title={text.search.noMatchTitle}
          />
        }
        ListHeaderComponent={matches.length > 0 ? <TotalsCard summaries={matches} /> : null}
        renderItem={renderFlight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: Space.sm },
  list: { paddingBottom: Space.lg, paddingHorizontal: Space.lg },
  month: { marginTop: Space.md },
  search: { paddingBottom: Space.md, paddingHorizontal: Space.lg },
});
