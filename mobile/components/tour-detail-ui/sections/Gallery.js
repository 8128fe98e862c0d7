import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text } from "react-native";
import { spacing, type } from "../../../styles/theme";
import Photo from "../../common/Photo";
import DetailSection from "../elements/DetailSection";

/** A tour's photos in a scrolling row. */
const Gallery = ({ photos }) => {
  const { t } = useTranslation("tours");
  return (
    <DetailSection testID="gallery" title={t("detail.photos")}>
      {photos.length === 0 ? (
        <Text style={type.subtitle}>{t("detail.noPhotos")}</Text>
      ) : (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.row}>
          {photos.map((photo, index) => (
            <Photo key={photo.id} photo={photo} label={t("detail.photo", { number: index + 1 })} style={styles.photo} />
          ))}
        </ScrollView>
      )}
    </DetailSection>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  photo: { width: 240, height: 180 },
});

export default Gallery;
