import { useTranslation } from "react-i18next";
import PillToggle from "../../common/PillToggle";
import SettingGroup from "./SettingGroup";

/** The setting `name`, as a choice among `values`. */
const SettingChoice = ({ name, values, value, onChange, hint }) => {
  const { t } = useTranslation("settings");
  const title = t(`${name}.title`);
  const options = values.map(option => ({ value: option, label: t(`${name}.${option}`) }));
  return (
    <SettingGroup title={title} hint={hint}>
      <PillToggle testID={`setting-${name}`} label={title} options={options} value={value} onChange={onChange} />
    </SettingGroup>
  );
};

export default SettingChoice;
