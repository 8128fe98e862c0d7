import { highestLevel } from "@alpine-tours/core/avalanche/danger.js";
import { serviceOf } from "@alpine-tours/core/avalanche/services.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { colors, spacing, type } from "../../../styles/theme";
import { describeFetched, describeLevel, describeValidity } from "../../../utils/describeBulletin";
import { formatDateTime } from "../../../utils/format";
import Notice from "../../common/Notice";
import BulletinFacts from "../elements/BulletinFacts";
import BulletinTexts from "../elements/BulletinTexts";
import LevelBadge from "../elements/LevelBadge";

/** A region of `regionsAt` or `tourDanger`: its level, never without the validity, and all that its bulletin says. */
const RegionBulletin = ({ region: { regionId, regionName, isSample, bulletin, validity, level }, now, style }) => {
  const { t } = useTranslation("avalanche");
  const regionLevel = highestLevel(bulletin.ratings);
  const origin = [
    bulletin.provider ?? serviceOf(regionId)?.name,
    bulletin.publishedAt && t("issued", { time: formatDateTime(bulletin.publishedAt, now) }),
    describeFetched(bulletin.fetchedAt, now),
  ];
  return (
    <View testID={`bulletin-${regionId}`} style={[styles.bulletin, style]}>
      <View accessible style={styles.header}>
        <LevelBadge level={level} validity={validity} />
        <View style={styles.titles}>
          <Text style={type.heading}>{regionName}</Text>
          <Text testID="bulletin-level" style={[type.body, validity !== "current" && styles.notCurrent]}>
            {t(`headline.${validity}`, { level: describeLevel(level, bulletin.ratings) })}
          </Text>
          <Text testID="bulletin-validity" style={type.subtitle}>
            {describeValidity(bulletin, now)}
          </Text>
        </View>
      </View>
      {isSample && <Notice testID="bulletin-invented" tone="warning" text={t("invented")} />}
      {validity !== "current" && <Notice testID={`bulletin-${validity}`} tone="warning" text={t(validity)} />}
      {regionLevel > level && (
        <Notice tone="warning" text={t("higherElsewhere", { level: describeLevel(regionLevel) })} />
      )}
      {bulletin.warning && <Notice testID="bulletin-warning" tone="danger" text={bulletin.warning} />}
      {bulletin.headline && <Text style={type.label}>{bulletin.headline}</Text>}
      <BulletinFacts bulletin={bulletin} />
      <Text testID="bulletin-origin" style={type.caption}>
        {origin.filter(Boolean).join(" · ")}
      </Text>
      <BulletinTexts bulletin={bulletin} />
    </View>
  );
};

const styles = StyleSheet.create({
  bulletin: { gap: spacing.sm },
  header: { flexDirection: "row", gap: spacing.md },
  titles: { flex: 1 },
  notCurrent: { color: colors.warning, fontWeight: "700" },
});

export default RegionBulletin;
