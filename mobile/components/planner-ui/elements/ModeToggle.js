import { useTranslation } from "react-i18next";
import PillToggle from "../../common/PillToggle";

const MODES = ["routed", "straight"];

/** The choice between following trails and a straight line. */
const ModeToggle = props => {
  const { t } = useTranslation("planner");
  return <PillToggle options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))} {...props} />;
};

export default ModeToggle;
