import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, Text } from "react-native";
import { useConnection } from "../../../hooks/useConnection";
import { colors, radii, spacing, type } from "../../../styles/theme";
import DetailSection from "../elements/DetailSection";

/** A tour's photos in a scrolling row. */
const Gallery = ({ photos }) => {
  const { t } = useTranslation("tours");
  const { serverUrl } = useConnection();
  return (
    <DetailSection testID="gallery" title={t("detail.photos")}>
      {photos.length === 0 ? (
        <Text style={type.subtitle}>{t("detail.noPhotos")}</Text>
      ) : (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.row}>
          {photos.map(({ id, remoteUrl }, index) => (
            <Image
              key={id}
              source={{ uri: remoteUrl.startsWith("/") ? serverUrl + remoteUrl : remoteUrl }}
              alt={t("detail.photo", { number: index + 1 })}
              style={styles.photo}
            />
          ))}
        </ScrollView>
      )}
    </DetailSection>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  photo: { width: 240, height: 180, borderRadius: radii.tile, backgroundColor: colors.tile },
});

export default Gallery;
