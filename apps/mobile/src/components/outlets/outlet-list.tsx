import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CallButton } from "@/components/agents/contact";
import { PagedList } from "@/components/queries/paged-list";
import { StaleDataBanner } from "@/components/queries/query-state";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchBar } from "@/components/ui/search-bar";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { formatNairaShort } from "@/lib/formats/money";
import { type ListedOutlet, type StateName, useOutlets } from "@/lib/outlets/requests";
import type { useSearchText } from "@/lib/time/use-debounced-value";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

const CARD_HEIGHT = 112;

interface OutletListProps {
  stateName: StateName;
  search: ReturnType<typeof useSearchText>;
  onChangeState(): void;
}

/** The shops of one state that can sell a card now. */
export function OutletList({ stateName, search, onChangeState }: OutletListProps) {
  const { t } = useTranslation();
  const query = useOutlets(stateName, search.term);
  const count = query.data?.pages.flatMap((page) => page.items).length ?? 0;

  const header = (
    <>
      <StaleDataBanner query={query} />
      <SearchBar
        value={search.text}
        placeholder={t("outlets.search.placeholder")}
        onChangeText={search.setText}
        menu={{
          label: t("support.area.state"),
          value: stateName,
          isScope: true,
          onPress: onChangeState,
        }}
      />
      {count > 0 && (
        <Text variant="label" color="textSecondary" style={styles.count}>
          {t(query.hasNextPage ? "outlets.search.countAbove" : "outlets.search.count", { count })}
        </Text>
      )}
    </>
  );
  const emptyState = search.term ? (
    <EmptyState
      icon="search"
      message={t("outlets.search.noMatch", { search: search.term })}
      action={{
        label: t("outlets.search.showAll", { stateName }),
        onPress: () => search.setText(""),
      }}
    />
  ) : (
    <EmptyState icon="shop" message={t("outlets.search.empty", { stateName })} />
  );
  return (
    <PagedList
      testID="outlet-list"
      query={query}
      header={header}
      emptyState={emptyState}
      skeleton={<OutletSkeletons />}
      errorTitle={t("outlets.search.loadFailed")}
      onRefresh={query.refetch}
      renderRow={(outlet) => <OutletCard outlet={outlet} />}
    />
  );
}

function OutletCard({ outlet }: { outlet: ListedOutlet }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.accentSurface;
  const denominations = outlet.denominationsKobo.map(formatNairaShort);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.text}>
          <Text variant="headline">{outlet.name}</Text>
          <Text variant="caption" color="textSecondary">
            {`${outlet.address}, ${outlet.town}`}
          </Text>
        </View>
        <CallButton contact={outlet} variant="raised" />
      </View>
      <View
        accessible
        role="group"
        aria-label={t("outlets.search.inStock", { denominations: denominations.join(", ") })}
        style={styles.denominations}
      >
        {denominations.map((denomination) => (
          <View key={denomination} style={[styles.denomination, { backgroundColor }]}>
            <Text variant="caption" weight="semibold" color="accent">
              {denomination}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function OutletSkeletons() {
  return (
    <SkeletonGroup style={styles.skeletons}>
      <Skeleton width={140} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.xs },
  card: { gap: 10, marginTop: 10 },
  heading: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  denominations: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  denomination: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.capsule },
  skeletons: { gap: 10, marginTop: spacing.lg },
});
