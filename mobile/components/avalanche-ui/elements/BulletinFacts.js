import { ratingsInForce } from "@alpine-tours/core/avalanche/danger.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { spacing, type } from "../../../styles/theme";
import { describeExtent, describeLevel } from "../../../utils/describeBulletin";

const Facts = ({ title, facts }) =>
  facts.length > 0 && (
    <View style={styles.group}>
      <Text style={type.caption}>{title}</Text>
      {facts.map(([name, extent], index) => (
        <Text key={index} style={styles.fact}>
          <Text style={styles.name}>{name}</Text> {describeExtent(extent)}
        </Text>
      ))}
    </View>
  );

/** A bulletin's levels by height and time of day, and its avalanche problems. */
const BulletinFacts = ({ bulletin: { ratings, problems } }) => {
  const { t } = useTranslation("avalanche");
  const problemName = name => t(`problems.${name}`, { defaultValue: name.replaceAll("_", " ") });
  return (
    <>
      <Facts
        title={t("ratingsTitle")}
        facts={ratingsInForce(ratings).map(rating => [describeLevel(rating.level, [rating]), rating])}
      />
      <Facts title={t("problemsTitle")} facts={problems.map(problem => [problemName(problem.type), problem])} />
    </>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  fact: { ...type.label, fontWeight: "400" },
  name: { fontWeight: "700" },
});

export default BulletinFacts;
