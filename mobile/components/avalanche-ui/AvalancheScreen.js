import { COUNTRIES } from "@alpine-tours/core/avalanche/schemas.js";
import { matchesQuery, parseQuery, searchText } from "@alpine-tours/core/search/match.js";
import { sortKey } from "@alpine-tours/core/search/sortKey.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, Text, View } from "react-native";
import { useAvalanche } from "../../hooks/useAvalanche";
import { colors, readingColumn, spacing, type } from "../../styles/theme";
import Chip from "../common/Chip";
import RoundButton from "../common/RoundButton";
import ScreenTitle from "../common/ScreenTitle";
import SearchPill from "../common/SearchPill";
import CopyNotices from "./sections/CopyNotices";
import RegionBulletin from "./sections/RegionBulletin";

const sortedByName = regions =>
  regions
    .map(region => ({ ...region, key: sortKey(region.regionName), words: searchText([region.regionName]) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key));

/** The regions of Austria, Bavaria and South Tyrol, each with its bulletin. */
const AvalancheScreen = () => {
  const { t } = useTranslation("avalanche");
  const avalanche = useAvalanche();
  const { report, regions, now, isRefreshing, refresh } = avalanche;
  const [country, setCountry] = useState(null);
  const [text, setText] = useState("");
  const sorted = useMemo(() => sortedByName(regions), [regions]);
  const query = parseQuery(text);
  const shown = sorted.filter(region => (!country || region.country === country) && matchesQuery(region.words, query));

  const header = (
    <View style={styles.header}>
      {regions.length > 0 && (
        <>
          <SearchPill testID="avalanche-search" value={text} onChangeText={setText} placeholder={t("search")} />
          <View style={styles.chips}>
            {COUNTRIES.map(id => (
              <Chip
                key={id}
                testID={`avalanche-country-${id}`}
                label={t(`countries.${id}`)}
                selected={id === country}
                onPress={() => setCountry(id === country ? null : id)}
              />
            ))}
          </View>
        </>
      )}
      <CopyNotices avalanche={avalanche} />
    </View>
  );

  return (
    <View style={styles.screen}>
      <View style={readingColumn}>
        <ScreenTitle title={t("screens.Avalanche")}>
          <RoundButton
            flat
            testID="avalanche-refresh"
            icon="refresh"
            label={t("refresh")}
            disabled={isRefreshing}
            onPress={refresh}
          />
        </ScreenTitle>
      </View>
      <FlatList
        testID="avalanche-list"
        tabIndex={0}
        data={shown}
        keyExtractor={({ regionId }) => regionId}
        renderItem={({ item }) => <RegionBulletin region={item} now={now} style={styles.region} />}
        initialNumToRender={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          report && (
            <Text testID="avalanche-empty" style={type.body}>
              {t(text === "" ? "empty" : "noMatch")}
            </Text>
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { ...readingColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  region: { paddingTop: spacing.lg, paddingBottom: spacing.sm, borderTopWidth: 1, borderColor: colors.line },
});

export default AvalancheScreen;
