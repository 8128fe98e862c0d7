import { useTranslation } from "react-i18next";
import Notice from "../../common/Notice";

/** Why a tour or its photos are not on the server, and what to do about it; nothing while all is well. */
const SyncTrouble = ({ record, actions }) => {
  const { t } = useTranslation("myTours");
  const { refusal, copy, photos } = record;
  const retry = { testID: "sync-retry", label: t("retry"), onPress: () => actions.retry(copy.row) };
  const failed = photos.filter(({ state }) => state === "failed");

  if (record.state === "conflict") {
    const compare = { testID: "sync-compare", label: t("conflict.compare"), onPress: () => actions.compare(copy.row) };
    return <Notice testID="sync-conflict" tone="warning" text={t("conflict.text")} action={compare} />;
  }
  if (refusal) {
    const text = t([`problems.${refusal.code}`, "sync.refused"], { reason: refusal.message });
    return <Notice testID="sync-refused" tone="warning" text={text} action={retry} />;
  }
  if (failed.length === 0) return null;
  const text = `${t("photos.failed", { count: failed.length })} ${t(`problems.${failed[0].code}`, { defaultValue: "" })}`;
  return <Notice testID="sync-photos-failed" tone="warning" text={text.trim()} action={retry} />;
};

export default SyncTrouble;
