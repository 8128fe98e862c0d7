import { StyleSheet } from "react-native";
import { colors, sizes } from "../../../styles/theme";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import IconRow from "./IconRow";

/** A layer's row, all of which switches it on and off. */
const LayerSwitch = ({ isOn, onChange, testID, ...row }) => (
  <Tappable testID={testID} role="checkbox" aria-checked={isOn} style={styles.target} onPress={() => onChange(!isOn)}>
    <IconRow {...row}>
      <Icon
        name={isOn ? "checkbox-marked" : "checkbox-blank-outline"}
        size={28}
        color={isOn ? colors.accent : colors.textMuted}
      />
    </IconRow>
  </Tappable>
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: "center" },
});

export default LayerSwitch;
