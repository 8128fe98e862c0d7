import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors, sizes } from "../../styles/theme";

/** A Material Design icon. It is decoration: the control or text beside it carries the label. */
const Icon = ({ name, size = sizes.icon, color = colors.text, style }) => (
  <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />
);

export default Icon;
